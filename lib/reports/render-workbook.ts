import { Workbook, type CellValue, type Worksheet } from 'exceljs';

import { PALETTES } from '@/constants/colors';
import { CURRENCIES } from '@/domain/currencies';
import { ONE_UNIT } from '@/domain/quantity';
import { getLocalDateTime } from '@/domain/time';
import { forEachInChunks, type ReportProgress } from '@/lib/chunks';
import {
  isNumericColumn,
  type Cell,
  type ColumnType,
  type Report,
  type ReportTable,
} from '@/lib/reports/report';

const MAX_SHEET_NAME_LENGTH = 31;
const MAX_COLUMN_WIDTH = 50;
/** In characters. A filter button takes about 3 more. */
const MIN_COLUMN_WIDTHS: Record<ColumnType, number> = {
  text: 12,
  money: 18,
  quantity: 12,
  integer: 10,
  day: 12,
  dateTime: 18,
};
const BOLD_FONT = { name: 'Calibri', size: 11, bold: true };
const HEADER_COLOR = `FF${PALETTES.light.hues.blue.pill.slice(1)}`;

function getNumberFormat(type: ColumnType, report: Report): string {
  const { decimalCount, symbol } = CURRENCIES[report.currency];
  const decimals = decimalCount > 0 ? `.${'0'.repeat(decimalCount)}` : '';
  const money = `#,##0${decimals} "${symbol}"`;
  return {
    text: '@',
    money,
    quantity: 'General',
    integer: '#,##0',
    day: 'dd/mm/yyyy',
    dateTime: 'dd/mm/yyyy hh:mm',
  }[type];
}

/** A string is always stored as text, so `=1+1` never becomes a formula. Excel dates have no time zone. */
function convertCell(cell: Cell | undefined, type: ColumnType, report: Report): CellValue {
  if (cell === null || cell === undefined) return null;
  if (typeof cell === 'number') {
    if (type === 'money') return cell / 10 ** CURRENCIES[report.currency].decimalCount;
    return type === 'quantity' ? cell / ONE_UNIT : cell;
  }
  if (type === 'day') return new Date(`${cell}T00:00Z`);
  return type === 'dateTime' ? new Date(`${getLocalDateTime(cell, report.timeZone)}Z`) : cell;
}

function defineColumns(sheet: Worksheet, table: ReportTable, report: Report): void {
  sheet.columns = table.columns.map((column, index) => {
    const textLength =
      column.type === 'text'
        ? table.rows.reduce((length, row) => Math.max(length, String(row[index] ?? '').length), 0)
        : 0;
    const width = Math.min(
      MAX_COLUMN_WIDTH,
      Math.max(MIN_COLUMN_WIDTHS[column.type], column.label.length + 4, textLength + 2),
    );
    const alignment = { horizontal: isNumericColumn(column) ? 'right' : 'left' } as const;
    return { width, style: { numFmt: getNumberFormat(column.type, report), alignment } };
  });
}

async function addSheet(
  workbook: Workbook,
  table: ReportTable,
  report: Report,
  reportProgress: ReportProgress,
): Promise<void> {
  const sheet = workbook.addWorksheet(table.title.slice(0, MAX_SHEET_NAME_LENGTH));
  const convertRow = (cells: Cell[]): CellValue[] =>
    table.columns.map(({ type }, index) => convertCell(cells[index], type, report));
  defineColumns(sheet, table, report);

  sheet.addRow([`${report.storeName} · ${report.title}`]).font = { ...BOLD_FONT, size: 14 };
  sheet.addRows([report.period, ...report.notes].map((text) => [text]));
  const header = sheet.addRow(table.columns.map((column) => column.label));
  header.eachCell((cell) => {
    cell.font = BOLD_FONT;
    cell.fill = { type: 'pattern', pattern: 'solid', fgColor: { argb: HEADER_COLOR } };
  });
  await forEachInChunks(table.rows, (row) => sheet.addRow(convertRow(row)), reportProgress);

  sheet.views = [{ state: 'frozen', ySplit: header.number }];
  sheet.autoFilter = {
    from: { row: header.number, column: 1 },
    to: { row: header.number + table.rows.length, column: table.columns.length },
  };
  sheet.pageSetup = {
    ...sheet.pageSetup,
    paperSize: 9,
    fitToPage: true,
    fitToHeight: 0,
    printTitlesRow: `${header.number}:${header.number}`,
  };
  if (table.totals) {
    // The empty row keeps the totals out of sorting and filtering.
    sheet.addRow([]);
    sheet.addRow([report.totalLabel, ...convertRow(table.totals).slice(1)]).font = BOLD_FONT;
  }
}

/** One sheet for each table. Import this module lazily: exceljs is large. */
export async function renderWorkbook(
  report: Report,
  reportProgress: ReportProgress,
): Promise<Uint8Array<ArrayBuffer>> {
  const workbook = new Workbook();
  workbook.creator = 'Bitiki';
  for (const table of report.tables) await addSheet(workbook, table, report, reportProgress);
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}
