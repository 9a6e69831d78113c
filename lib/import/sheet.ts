/** An empty cell is an empty string. Only a workbook has numbers. */
export type SheetCell = string | number;

/** The index of a row is its number less one. */
export type ImportSheet = { name: string; isCsv?: boolean; rows: SheetCell[][] };

export type FileProblem = 'too_large' | 'too_many_rows' | 'unsupported_format' | 'unclosed_quote' | 'empty';

export type SpreadsheetResult = { sheets: ImportSheet[] } | { problem: FileProblem; row?: number };

/** The header is looked for among this many rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

export const MAX_COLUMN_COUNT = 200;

export function isEmptyRow(cells: SheetCell[]): boolean {
  return cells.every((cell) => String(cell).trim() === '');
}

/** Stands for a workbook's date. No imported field is a date, so it is a value that Excel has converted. */
export const DATE_CELL = '#DATE!';
