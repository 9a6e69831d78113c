import { CURRENCY_CODES } from '@/domain/currencies';
import { foldText } from '@/domain/text';
import {
  COLUMN_NAMES,
  REPEATABLE_FIELDS,
  type ImportField,
  type ImportKind,
} from '@/lib/import/column-names';
import { HEADER_SEARCH_ROW_COUNT, type ImportSheet, type SheetCell } from '@/lib/import/sheet';

/** `headerIndex` is -1 for a sheet without a header. `fields` has one entry a column, null if it is ignored. */
export type SheetLayout = { sheet: ImportSheet; headerIndex: number; fields: (ImportField | null)[] };

type HeaderMatch = { field: ImportField; rank: number };

const MAX_HEADER_LENGTH = 100;
const CURRENCY_SUFFIX = new RegExp(
  `( (en|in|f|cfa|fcfa|francs?|naira|ttc|${CURRENCY_CODES.join('|')}))+$`,
  'i',
);

/** Drops case, accents, punctuation, digits, a location in square brackets and a currency. */
export function normalizeHeader(cell: SheetCell): string {
  return foldText(String(cell).slice(0, MAX_HEADER_LENGTH))
    .replace(/\[.*\]/, '')
    .replace(/[^a-z]+/g, ' ')
    .trim()
    .replace(CURRENCY_SUFFIX, '');
}

function createHeaderMatcher(kind: ImportKind): (cell: SheetCell) => HeaderMatch | undefined {
  const removeSpaces = (text: string): string => text.replace(/ /g, '');
  const synonyms = Object.entries(COLUMN_NAMES[kind]).flatMap(([field, names]) =>
    names.split(/,\s+/).map((name, rank) => ({ name, rank, field: field as ImportField })),
  );
  const synonymsByName = new Map(synonyms.map((synonym) => [removeSpaces(synonym.name), synonym]));
  const prefixes = synonyms.filter(({ name }) => name.endsWith('*'));
  return (cell) => {
    const header = normalizeHeader(cell);
    return (
      synonymsByName.get(removeSpaces(header)) ??
      prefixes.find(({ name }) => header.startsWith(name.slice(0, -1)))
    );
  };
}

/** Of several columns that mean one field, the one with the best name wins, and then the first. */
function assignFields(matches: (HeaderMatch | undefined)[]): SheetLayout['fields'] {
  return matches.map((match, index) => {
    if (!match) return null;
    const isBeaten = matches.some(
      (other, otherIndex) =>
        other?.field === match.field && (other.rank - match.rank || otherIndex - index) < 0,
    );
    return isBeaten && !REPEATABLE_FIELDS.includes(match.field) ? null : match.field;
  });
}

export function countMappedFields({ fields }: SheetLayout): number {
  return new Set(fields.filter(Boolean)).size;
}

/** The header is the row that names the most fields. If none names any, it is the first wide row without numbers. */
export function detectLayout(sheet: ImportSheet, kind: ImportKind): SheetLayout {
  const matchHeader = createHeaderMatcher(kind);
  const rows = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const countValues = (cells: SheetCell[]): number => new Set(cells.filter((cell) => cell !== '')).size;
  const minValueCount = Math.min(2, Math.max(0, ...rows.map(countValues)));
  const noFields = Array<null>(Math.max(0, ...rows.map((cells) => cells.length))).fill(null);

  const firstIndex = rows.findIndex((cells) => countValues(cells) >= minValueCount);
  const startsWithData = rows[firstIndex]?.some((cell) => /^[+\s]*\d/.test(String(cell)));
  let best: SheetLayout = { sheet, headerIndex: startsWithData ? -1 : firstIndex, fields: noFields };
  for (const [headerIndex, cells] of rows.entries()) {
    const layout = {
      sheet,
      headerIndex,
      fields: assignFields(noFields.map((_field, index) => matchHeader(cells[index] ?? ''))),
    };
    const isPlausible = countMappedFields(layout) > 1 || headerIndex === firstIndex;
    if (isPlausible && countMappedFields(layout) > Math.max(countMappedFields(best), startsWithData ? 1 : 0))
      best = layout;
  }
  return best;
}

export function detectBestLayout(sheets: ImportSheet[], kind: ImportKind): SheetLayout | undefined {
  return sheets
    .map((sheet) => detectLayout(sheet, kind))
    .sort((left, right) => countMappedFields(right) - countMappedFields(left))[0];
}

/** Takes the field away from any other column, unless it is repeatable. */
export function mapColumn(layout: SheetLayout, columnIndex: number, field: ImportField | null): SheetLayout {
  const isExclusive = field !== null && !REPEATABLE_FIELDS.includes(field);
  const fields = layout.fields.map((other) => (isExclusive && other === field ? null : other));
  fields[columnIndex] = field;
  return { ...layout, fields };
}
