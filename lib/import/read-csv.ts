import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';
import { parse } from 'papaparse';

import { LIMITS } from '@/domain/limits';
import { IMPORT_KINDS } from '@/lib/import/column-names';
import {
  HEADER_SEARCH_ROW_COUNT,
  isEmptyRow,
  MAX_COLUMN_COUNT,
  type SpreadsheetResult,
} from '@/lib/import/sheet';
import { countMappedFields, detectLayout } from '@/lib/import/sheet-layout';

const DELIMITERS = [';', '\t', ',', '|'];
const SAMPLE_LENGTH = 100_000;
/** As many rows, empty ones included, as Excel can save. */
const MAX_SHEET_ROW_COUNT = 2 ** 20;

/** The delimiter under which the header is best recognized. Counting would be misled by titles and decimal commas. */
function findDelimiter(text: string): string | undefined {
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data.map((cells) => cells.slice(0, MAX_COLUMN_COUNT));
    return {
      delimiter,
      fieldCount: Math.max(
        ...IMPORT_KINDS.map((kind) => countMappedFields(detectLayout({ name: '', rows }, kind))),
      ),
    };
  });
  return candidates
    .sort((left, right) => right.fieldCount - left.fieldCount)
    .find(({ fieldCount }) => fieldCount > 1)?.delimiter;
}

export function readCsv(bytes: Uint8Array): SpreadsheetResult {
  // Excel on Windows saves "CSV" in Windows-1252. A byte order mark overrides either encoding.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252').replace(/\r\n?/g, '\n');
  if (text.includes('\0')) return { problem: 'unsupported_format' };

  const rows: string[][] = [];
  let filledRowCount = 0;
  let result: SpreadsheetResult = { sheets: [{ name: '', isCsv: true, rows }] };
  parse<string[]>(text.trimEnd(), {
    delimiter: findDelimiter(text),
    delimitersToGuess: DELIMITERS,
    step({ data: cells, errors }, parser) {
      const isEmpty = isEmptyRow(cells);
      rows.push(isEmpty ? [] : cells.slice(0, MAX_COLUMN_COUNT));
      if (!isEmpty) filledRowCount += 1;
      if (
        filledRowCount > LIMITS.importRowCount + HEADER_SEARCH_ROW_COUNT ||
        rows.length > MAX_SHEET_ROW_COUNT
      )
        result = { problem: 'too_many_rows' };
      if (errors.some(({ type }) => type === 'Quotes'))
        result = { problem: 'unclosed_quote', row: rows.length };
      if ('problem' in result) parser.abort();
    },
  });
  return result;
}
