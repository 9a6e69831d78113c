import { groupItems } from '@/domain/collections';
import { CURRENCIES, type CurrencyCode } from '@/domain/currencies';
import { LIMITS } from '@/domain/limits';
import { QUANTITY_DECIMAL_COUNT } from '@/domain/quantity';
import { foldText, sanitizeText } from '@/domain/text';
import {
  inferDecimalSeparator,
  isScientificNotation,
  parseCellNumber,
  type AmbiguityChoice,
  type NumberColumn,
} from '@/lib/import/cell-numbers';
import type { ImportField } from '@/lib/import/column-names';
import { mapRows, RowError, type AddWarning, type RowProblem } from '@/lib/import/row-problem';
import { DATE_CELL, isEmptyRow, type SheetCell } from '@/lib/import/sheet';
import { normalizeHeader, type SheetLayout } from '@/lib/import/sheet-layout';

export type ReadOptions = { currency: CurrencyCode; phonePrefix: string; choice?: AmbiguityChoice };

type NumberOptions = { isSigned?: boolean; canRound?: boolean; position?: number };

/** Each function returns undefined for an empty or unmapped cell, and throws `RowError` for an invalid one. */
export type RowReader = {
  row: number;
  addWarning: AddWarning;
  countColumns: (field: ImportField) => number;
  /** `position` picks among the columns of a repeatable field. */
  readText: (field: ImportField, maxLength: number, position?: number) => string | undefined;
  readCode: (field: ImportField, position?: number) => string | undefined;
  readBoolean: (field: ImportField) => boolean | undefined;
  /** Scaled as the field is stored. */
  readNumber: (field: NumberField, options?: NumberOptions) => number | undefined;
};

const TOTAL_LABEL = /^((sous|sub|grand)[ -]?)?(total|totals|totaux|somme|sum)( general| generale)? ?:?$/;
const FORMULA_ERROR = /^#(REF!|VALUE!|VALEUR!|DIV\/0!|N\/A|NAME\?|NOM\?|NUM!|NOMBRE!|NULL!)$/;
const YES_WORDS = ['y', 'yes', 'o', 'oui', 'true', 'vrai', '1', 'x'];
const NO_WORDS = ['n', 'no', 'non', 'false', 'faux', '0'];
/** Excel keeps 15 digits of a number. */
const MAX_EXACT_CODE = 10 ** 15;

const NUMBER_TYPES = {
  salePrice: 'money',
  costPrice: 'money',
  packPrice: 'money',
  debt: 'money',
  creditLimit: 'money',
  stock: 'quantity',
  packSize: 'quantity',
  lowStockThreshold: 'quantity',
  points: 'integer',
} as const;

type NumberField = keyof typeof NUMBER_TYPES;

type DataRow = { row: number; cells: SheetCell[] };

function listNumberColumns(
  { fields }: SheetLayout,
  rows: DataRow[],
  { currency, choice }: ReadOptions,
): (NumberColumn & { maximum: number })[] {
  const formats = {
    money: { decimalCount: CURRENCIES[currency].decimalCount, maximum: LIMITS.amount, currency },
    quantity: { decimalCount: QUANTITY_DECIMAL_COUNT, maximum: LIMITS.quantity },
    integer: { decimalCount: 0, maximum: LIMITS.amount },
  };
  const types = fields.map((field) =>
    field && field in NUMBER_TYPES ? NUMBER_TYPES[field as NumberField] : null,
  );
  const columns = types.map((type, index) => (type ? rows.map(({ cells }) => cells[index] ?? '') : []));
  const fileSeparator = inferDecimalSeparator(columns.flat());
  return columns.map((cells, index) => ({
    ...formats[types[index] ?? 'integer'],
    columnSeparator: inferDecimalSeparator(cells),
    fileSeparator,
    choice,
  }));
}

function createRowReader(
  { row, cells }: DataRow,
  indexesByField: Map<ImportField | null, number[]>,
  numberColumns: ReturnType<typeof listNumberColumns>,
  addWarning: AddWarning,
): RowReader {
  const getIndex = (field: ImportField, position = 0): number => indexesByField.get(field)?.[position] ?? -1;

  function readCell(field: ImportField, position?: number): SheetCell | undefined {
    const cell = cells[getIndex(field, position)];
    if (cell === undefined || typeof cell === 'number') return cell;
    const text = sanitizeText(cell.replace(/[\u200b\ufeff]/g, '').replace(/\n/g, ' '));
    if (text === DATE_CELL) throw new RowError('converted_to_date', field);
    if (FORMULA_ERROR.test(text)) throw new RowError('formula_error', field, text);
    return text === '' || text === '-' ? undefined : text.normalize();
  }

  function readText(field: ImportField, maxLength: number, position?: number): string | undefined {
    const text = readCell(field, position)?.toString();
    if (text && text.length > maxLength) throw new RowError('too_long', field, maxLength);
    return text;
  }

  return {
    row,
    addWarning,
    readText,
    countColumns: (field) => indexesByField.get(field)?.length ?? 0,
    readCode(field, position) {
      const cell = readCell(field, position);
      if (typeof cell === 'number' ? cell >= MAX_EXACT_CODE : isScientificNotation(cell ?? ''))
        return void addWarning('spoilt_code', field, cell);
      // Exports protect leading zeros as '0123 or ="0123".
      return (
        readText(field, LIMITS.codeLength, position)
          ?.replace(/^'|^="(.*)"$/, '$1')
          .trim() || undefined
      );
    },
    readBoolean(field) {
      const word = readCell(field)?.toString().toLowerCase();
      if (word !== undefined && ![...YES_WORDS, ...NO_WORDS].includes(word))
        throw new RowError('not_yes_or_no', field, word);
      return word === undefined ? undefined : YES_WORDS.includes(word);
    },
    readNumber(field, { isSigned, canRound, position } = {}) {
      const cell = readCell(field, position);
      const column = numberColumns[getIndex(field, position)];
      if (cell === undefined || !column) return undefined;
      const result = parseCellNumber(cell, column);
      if ('problem' in result) throw new RowError(result.problem, field, cell);
      const scaled = Number((result.value * 10 ** column.decimalCount).toPrecision(15));
      if (!(Math.abs(scaled) <= column.maximum) || (scaled < 0 && !isSigned))
        throw new RowError('out_of_range', field, cell);
      if (!Number.isInteger(scaled)) {
        if (!canRound) throw new RowError('too_many_decimals', field, cell);
        addWarning('rounded', field, cell);
      }
      return Math.round(scaled) || 0;
    },
  };
}

/** Leaves out empty rows, repeated headers and totals. */
export function listDataRows({ sheet, headerIndex, fields }: SheetLayout): DataRow[] {
  const header = sheet.rows[headerIndex]?.join();
  const hasValue = (cells: SheetCell[], isWanted: (field: ImportField) => boolean): boolean =>
    !isEmptyRow(cells.filter((_cell, index) => fields[index] && isWanted(fields[index])));

  function isTotalRow(cells: SheetCell[]): boolean {
    const labels = cells.filter((cell) => typeof cell === 'string' && /^\D+$/.test(cell.trim()));
    const isLabelled =
      labels.length > 0 && labels.every((label) => TOTAL_LABEL.test(foldText(String(label))));
    return (
      isLabelled &&
      !hasValue(
        cells.map((cell) => (labels.includes(cell) ? '' : cell)),
        (field) => field === 'barcode',
      )
    );
  }

  return sheet.rows
    .map((cells, index) => ({ row: index + 1, cells }))
    .slice(headerIndex + 1)
    .filter(
      ({ cells }) =>
        hasValue(cells, (field) => field !== 'handle') && cells.join() !== header && !isTotalRow(cells),
    );
}

export function readRows<Result>(
  layout: SheetLayout,
  options: ReadOptions,
  readRow: (reader: RowReader) => Result,
): { results: Result[]; problems: RowProblem[] } {
  const { sheet, headerIndex, fields } = layout;
  const header = sheet.rows[headerIndex] ?? [];
  const rows = listDataRows(layout);
  const numberColumns = listNumberColumns(layout, rows, options);
  const indexesByField = groupItems([...fields.keys()], (index) => fields[index] ?? null);
  const { results, problems } = mapRows(rows, (dataRow, addWarning) => {
    // In a CSV file, an unquoted separator inside a value shifts every later cell.
    if (sheet.isCsv && header.length > 0 && !isEmptyRow(dataRow.cells.slice(header.length)))
      throw new RowError('extra_cells', 'name');
    return readRow(createRowReader(dataRow, indexesByField, numberColumns, addWarning));
  });

  const headers = header.map(normalizeHeader);
  const ignoredColumns = header.flatMap((cell, index): RowProblem[] => {
    const field =
      fields[index] === null && headers[index]
        ? fields.find((other, otherIndex) => other && headers[otherIndex] === headers[index])
        : null;
    return field
      ? [{ row: headerIndex + 1, isSkipped: false, reason: 'ignored_column', field, value: String(cell) }]
      : [];
  });
  return { results, problems: [...ignoredColumns, ...problems] };
}
