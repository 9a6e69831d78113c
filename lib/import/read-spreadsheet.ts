import { LIMITS } from '@/domain/limits';
import { readCsv } from '@/lib/import/read-csv';
import { readWorkbook } from '@/lib/import/read-workbook';
import { isEmptyRow, type SpreadsheetResult } from '@/lib/import/sheet';

/** Reads a CSV or XLSX file. Import this module lazily: exceljs is large. */
export async function readSpreadsheet(bytes: Uint8Array): Promise<SpreadsheetResult> {
  if (bytes.length > LIMITS.importFileBytes) return { problem: 'too_large' };
  const isZip = String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';
  const result = isZip
    ? await readWorkbook(bytes).catch((): SpreadsheetResult => ({ problem: 'unsupported_format' }))
    : readCsv(bytes);
  if ('problem' in result) return result;
  const sheets = result.sheets.filter(({ rows }) => !rows.every(isEmptyRow));
  return sheets.length > 0 ? { sheets } : { problem: 'empty' };
}
