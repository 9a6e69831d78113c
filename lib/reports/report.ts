import type { Hue } from '@/constants/colors';
import type { CurrencyCode } from '@/domain/currencies';
import { sumValues } from '@/domain/money';
import type { Formatter } from '@/lib/format';

/** `money` is in minor units, `quantity` in thousandths, `day` a business day and `dateTime` a timestamp. */
export type ColumnType = 'text' | 'money' | 'quantity' | 'integer' | 'day' | 'dateTime';

export type Cell = string | number | null;

export type ReportColumn = { label: string; type: ColumnType };

/** `totals` is null if no column is summed. Its first cell is left for the word "Total". */
export type ReportTable = { title: string; columns: ReportColumn[]; rows: Cell[][]; totals: Cell[] | null };

/** One description from which the screen, the workbook and the PDF are all rendered. */
export type Report = {
  title: string;
  storeName: string;
  period: string;
  fileTitle: string;
  currency: CurrencyCode;
  timeZone: string;
  totalLabel: string;
} & ReportContent;

export type ReportContent = {
  highlights: (ReportColumn & { value: number; hue: Hue })[];
  notes: string[];
  tables: ReportTable[];
};

/** Money and integer columns are summed unless `isSummed` is false. */
export type ColumnSource<Item> = ReportColumn & { getCell: (item: Item) => Cell; isSummed?: boolean };

export function buildTable<Item>(title: string, items: Item[], sources: ColumnSource<Item>[]): ReportTable {
  const rows = items.map((item) => sources.map((source) => source.getCell(item)));
  const totals = sources.map(({ type, isSummed = type === 'money' || type === 'integer' }, index) =>
    isSummed ? sumValues(rows.map((row) => Number(row[index]))) : null,
  );
  const columns = sources.map(({ label, type }) => ({ label, type }));
  return { title, columns, rows, totals: totals.some((total) => total !== null) ? totals : null };
}

export function isNumericColumn({ type }: ReportColumn): boolean {
  return type === 'money' || type === 'quantity' || type === 'integer';
}

export function formatCell(cell: Cell | undefined, type: ColumnType, formatter: Formatter): string {
  if (cell === null || cell === undefined) return '';
  if (typeof cell === 'number') {
    if (type === 'money') return formatter.formatMoney(cell);
    return type === 'quantity' ? formatter.formatQuantity(cell) : formatter.formatInteger(cell);
  }
  if (type === 'day') return formatter.formatDay(cell);
  return type === 'dateTime' ? formatter.formatDateTime(cell) : cell;
}

export function formatRow(cells: Cell[], columns: ReportColumn[], formatter: Formatter): string[] {
  return columns.map((column, index) => formatCell(cells[index], column.type, formatter));
}

export function formatTotals(
  { totals, columns }: ReportTable,
  totalLabel: string,
  formatter: Formatter,
): string[] | null {
  return totals && [totalLabel, ...formatRow(totals, columns, formatter).slice(1)];
}

export function omitEmptyTables(tables: ReportTable[]): ReportTable[] {
  return tables.filter((table) => table.rows.length > 0);
}
