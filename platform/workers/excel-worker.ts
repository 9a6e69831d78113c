import { expose } from 'comlink';

import { renderWorkbook } from '@/lib/reports/render-workbook';

const api = { renderWorkbook };

export type ExcelWorkerApi = typeof api;

expose(api);
