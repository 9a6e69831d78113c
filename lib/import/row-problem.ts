import type { TFunction } from 'i18next';

import { LIMITS } from '@/domain/limits';
import type { NumberInputProblem } from '@/domain/number-input';
import type { Localizer } from '@/lib/format';
import type { ImportField } from '@/lib/import/column-names';
import type { FileProblem, SheetCell } from '@/lib/import/sheet';

export type RowProblemReason =
  | NumberInputProblem
  | 'out_of_range'
  | 'too_long'
  | 'not_yes_or_no'
  | 'missing'
  | 'formula_error'
  | 'converted_to_date'
  | 'extra_cells'
  | 'duplicate'
  | 'conflict'
  | 'spoilt_code'
  | 'invalid_phone'
  | 'rounded'
  | 'variable_price'
  | 'ignored_column'
  | 'balance_kept'
  | 'not_permitted'
  | 'same_name';

/** A problem that does not skip its row is a warning about how the row is imported. */
export type RowProblem = {
  row: number;
  isSkipped: boolean;
  reason: RowProblemReason;
  field: ImportField;
  value: string;
};

/** Thrown to skip the row that is being read or planned. */
export class RowError extends Error {
  constructor(
    readonly reason: RowProblemReason,
    readonly field: ImportField,
    readonly value: SheetCell = '',
  ) {
    super(`Field "${field}" is invalid: ${reason}`);
    this.name = 'RowError';
  }
}

export type AddWarning = (reason: RowProblemReason, field: ImportField, value?: SheetCell) => void;

/** Maps each item, and collects the reasons of those that throw `RowError` and the warnings of the others. */
export function mapRows<Item extends { row: number }, Result>(
  items: Item[],
  mapItem: (item: Item, addWarning: AddWarning) => Result,
): { results: Result[]; problems: RowProblem[] } {
  const results: Result[] = [];
  const problems: RowProblem[] = [];
  for (const item of items) {
    const { row } = item;
    const warnings: RowProblem[] = [];
    try {
      results.push(
        mapItem(item, (reason, field, value = '') =>
          warnings.push({ row, isSkipped: false, reason, field, value: String(value) }),
        ),
      );
      problems.push(...warnings);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      problems.push({
        row,
        isSkipped: true,
        reason: error.reason,
        field: error.field,
        value: String(error.value),
      });
    }
  }
  return { results, problems };
}

export function describeRowProblem({ reason, field, value }: RowProblem, t: TFunction): string {
  return t(`imports.problems.${reason}`, {
    field: t(`imports.fields.${field}`),
    value: value.slice(0, LIMITS.codeLength),
  });
}

export function describeFileProblem(
  { problem, row }: { problem: FileProblem; row?: number },
  { t, formatInteger }: Localizer,
): string {
  return t(`imports.fileProblems.${problem}`, {
    row,
    rowLimit: formatInteger(LIMITS.importRowCount),
    sizeLimit: LIMITS.importFileBytes / 1024 / 1024,
  });
}
