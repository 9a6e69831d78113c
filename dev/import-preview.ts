import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import type { CurrencyCode } from '@/domain/currencies';
import { ONE_UNIT } from '@/domain/quantity';
import { currencySchema } from '@/domain/schemas';
import { createFormatter } from '@/lib/format';
import { createI18n } from '@/lib/i18n';
import { IMPORT_KINDS } from '@/lib/import/column-names';
import { readSpreadsheet } from '@/lib/import/read-spreadsheet';
import { describeFileProblem, describeRowProblem, type RowProblem } from '@/lib/import/row-problem';
import {
  hasNameColumn,
  mergeProblems,
  readImportRows,
  selectLayout,
  type ImportRows,
} from '@/services/import/import-plan';
import { planCustomers } from '@/services/import/plan-customers';
import { planProducts } from '@/services/import/plan-products';

const USAGE =
  'Usage: npm run -s import:preview -- products|customers FILE [--currency XOF] [--phone-prefix +225] [--ambiguous thousands|decimal]';

const argumentsSchema = z.object({
  positionals: z.tuple([z.enum(IMPORT_KINDS), z.string()]),
  values: z.object({
    currency: currencySchema.default('XOF'),
    'phone-prefix': z.string().default('+225'),
    ambiguous: z.enum(['thousands', 'decimal']).optional(),
  }),
});

/** Plans the import into an empty store. */
function previewRows(rows: ImportRows, currency: CurrencyCode): { rows: object[]; problems: RowProblem[] } {
  const setting = {
    currency,
    generateRecordId: randomUUID,
    existingProducts: [],
    existingCustomers: [],
    defaultUnit: 'piece',
    mayChangeBalances: true,
  };
  const plan =
    rows.kind === 'products' ? planProducts(rows.results, setting) : planCustomers(rows.results, setting);
  const valuesByRow = new Map<number, object>(
    rows.kind === 'products'
      ? rows.results.map(
          ({ row, fields: { sku = null, barcode = null, salePrice }, costPrice = null, stock }) => [
            row,
            { sku, barcode, salePrice, costPrice, stock: stock === undefined ? null : stock / ONE_UNIT },
          ],
        )
      : rows.results.map(({ row, fields: { phone = null, note = null }, points = 0, debt = 0 }) => [
          row,
          { phone, note, points, debt },
        ]),
  );
  return {
    rows: plan.results.map(({ row, name }) => ({ name, ...valuesByRow.get(row) })),
    problems: mergeProblems(rows.problems, plan.problems),
  };
}

async function previewFile({
  positionals: [kind, path],
  values,
}: z.infer<typeof argumentsSchema>): Promise<object> {
  const { currency } = values;
  const { t } = createI18n('en');
  const file = selectLayout(
    await readSpreadsheet(await readFile(resolve(process.env.INIT_CWD ?? '', path))),
    kind,
  );
  if ('problem' in file) {
    const message = describeFileProblem(file, { ...createFormatter('en', { currency, timeZone: 'UTC' }), t });
    return { rows: [], problems: [{ row: file.row ?? null, message }] };
  }
  if (!hasNameColumn(file.layout))
    return { rows: [], problems: [{ row: null, message: t('imports.noNameColumn') }] };

  const { rows, problems } = previewRows(
    readImportRows(kind, file.layout, {
      currency,
      phonePrefix: values['phone-prefix'],
      choice: values.ambiguous,
    }),
    currency,
  );
  return {
    rows,
    problems: problems.map((problem) => ({ row: problem.row, message: describeRowProblem(problem, t) })),
  };
}

async function main(): Promise<void> {
  const options = {
    currency: { type: 'string' },
    'phone-prefix': { type: 'string' },
    ambiguous: { type: 'string' },
  } as const;
  const { data } = argumentsSchema.safeParse(parseArgs({ options, allowPositionals: true }));
  if (!data) throw new Error(USAGE);
  console.log(JSON.stringify(await previewFile(data), null, 2));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
