import { expose } from 'comlink';

import { readSpreadsheet } from '@/lib/import/read-spreadsheet';
import { renderWorkbook } from '@/lib/reports/render-workbook';

const api = { renderWorkbook, readSpreadsheet };

export type ExcelWorkerApi = typeof api;

expose(api);
