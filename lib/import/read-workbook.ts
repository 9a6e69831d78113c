import { Workbook, type CellValue, type Worksheet } from 'exceljs';
import { strFromU8, unzipSync, zipSync } from 'fflate';

import { LIMITS } from '@/domain/limits';
import {
  DATE_CELL,
  HEADER_SEARCH_ROW_COUNT,
  MAX_COLUMN_COUNT,
  type ImportSheet,
  type SheetCell,
  type SpreadsheetResult,
} from '@/lib/import/sheet';

const MAX_UNZIPPED_BYTES = 80 * 1024 * 1024;

function convertValue(value: CellValue, numberFormat = ''): SheetCell {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number') {
    // A format of zeros is how a sheet shows the leading zeros of a code that it stores as a number.
    if (/^00+$/.test(numberFormat) && Number.isInteger(value) && value >= 0)
      return String(value).padStart(numberFormat.length, '0');
    return Number(value.toPrecision(15));
  }
  if (typeof value !== 'object') return String(value);
  if (value instanceof Date) return DATE_CELL;
  if ('richText' in value) return value.richText.map(({ text }) => text).join('');
  if ('error' in value) return value.error;
  if ('hyperlink' in value) return convertValue(value.text);
  return value.result === undefined ? '#VALUE!' : convertValue(value.result, numberFormat);
}

function convertSheet(worksheet: Worksheet): ImportSheet {
  const rows: SheetCell[][] = [];
  worksheet.eachRow((row, rowNumber) => {
    rows[rowNumber - 1] = Array.from(
      { length: Math.min(row.cellCount, MAX_COLUMN_COUNT) },
      (_item, index) => {
        const cell = row.findCell(index + 1);
        // `value` leaves out a formula's result if that is 0.
        return convertValue(cell?.result ?? cell?.value, cell?.numFmt);
      },
    );
  });
  return { name: worksheet.name, rows: Array.from(rows, (cells) => cells ?? []) };
}

function hasTooManyRows(sheetXml: Uint8Array): boolean {
  const filledRows = strFromU8(sheetXml)
    .split('</row>')
    .filter((xml) => xml.includes('</v>') || xml.includes('</is>'));
  return filledRows.length > LIMITS.importRowCount + HEADER_SEARCH_ROW_COUNT;
}

/** Sizes are checked before exceljs runs, because it holds every cell in memory. A sheet that is too long is left out. */
export async function readWorkbook(bytes: Uint8Array): Promise<SpreadsheetResult> {
  let unzippedByteCount = 0;
  const files = unzipSync(bytes, {
    filter: ({ originalSize }) => (unzippedByteCount += originalSize) <= MAX_UNZIPPED_BYTES,
  });
  if (unzippedByteCount > MAX_UNZIPPED_BYTES) return { problem: 'too_large' };
  const longSheetPaths = Object.entries(files).flatMap(([path, xml]) =>
    /^xl\/worksheets\/[^/]+\.xml$/.test(path) && hasTooManyRows(xml) ? path : [],
  );
  if (longSheetPaths.includes('xl/worksheets/sheet1.xml')) return { problem: 'too_many_rows' };
  for (const path of longSheetPaths) delete files[path];

  const workbook = await new Workbook().xlsx.load(zipSync(files, { level: 0 }).buffer as ArrayBuffer, {
    ignoreNodes: ['dataValidations', 'conditionalFormatting'],
  });
  return workbook.worksheets.length > 0
    ? { sheets: workbook.worksheets.map(convertSheet) }
    : { problem: 'unsupported_format' };
}
