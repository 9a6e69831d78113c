import { LIMITS } from '@/domain/limits';
import type { Money } from '@/domain/money';
import type { Quantity } from '@/domain/quantity';
import type { ImportKind } from '@/lib/import/column-names';
import { readCustomerRows, type ImportedCustomer } from '@/lib/import/customer-rows';
import { readProductRows, type ImportedProduct } from '@/lib/import/product-rows';
import type { RowProblem } from '@/lib/import/row-problem';
import { listDataRows, type ReadOptions } from '@/lib/import/row-reader';
import type { FileProblem, ImportSheet, SpreadsheetResult } from '@/lib/import/sheet';
import { detectBestLayout, type SheetLayout } from '@/lib/import/sheet-layout';
import type { ChangeDraft } from '@/services/records/commit-changes';

/** `amount` is a product's price or a customer's debt. A row that changes nothing has no `drafts`. */
export type PlannedRow = {
  row: number;
  name: string;
  isNew: boolean;
  drafts: ChangeDraft[];
  amount?: Money;
  stock?: Quantity;
};

export type ImportPlan = { results: PlannedRow[]; problems: RowProblem[] };

export type ImportRows = { problems: RowProblem[] } & (
  { kind: 'products'; results: ImportedProduct[] } | { kind: 'customers'; results: ImportedCustomer[] }
);

export function readImportRows(kind: ImportKind, layout: SheetLayout, options: ReadOptions): ImportRows {
  return kind === 'products'
    ? { kind, ...readProductRows(layout, options) }
    : { kind, ...readCustomerRows(layout, options) };
}

/** Picks the sheet and the columns that fit `kind` best. */
export function selectLayout(
  file: SpreadsheetResult,
  kind: ImportKind,
): { layout: SheetLayout; sheets: ImportSheet[] } | { problem: FileProblem; row?: number } {
  if ('problem' in file) return file;
  const layout = detectBestLayout(file.sheets, kind);
  if (!layout) return { problem: 'empty' };
  const isTooLong =
    layout.sheet.rows.length > LIMITS.importRowCount && listDataRows(layout).length > LIMITS.importRowCount;
  return isTooLong ? { problem: 'too_many_rows' } : { layout, sheets: file.sheets };
}

export function hasNameColumn({ fields }: SheetLayout): boolean {
  return fields.some((field) => field === 'name' || field === 'firstName' || field === 'company');
}

/** In row order. A row that is skipped keeps only the reason for that. */
export function mergeProblems(readProblems: RowProblem[], planProblems: RowProblem[]): RowProblem[] {
  const skippedRows = new Set(planProblems.filter(({ isSkipped }) => isSkipped).map(({ row }) => row));
  return [...readProblems.filter(({ row }) => !skippedRows.has(row)), ...planProblems].sort(
    (left, right) => left.row - right.row,
  );
}
