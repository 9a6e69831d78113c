import { z } from 'zod';

import { createActivity, type ActivityAction, type ActivityDescription } from '@/domain/records/activity';
import { assertStoreCurrency } from '@/domain/records/store';
import { businessDaySchema, codeSchema, currencySchema, moneySchema, noteSchema } from '@/domain/schemas';
import { defineCreate, defineUpdate, deletionFieldsSchema } from '@/domain/sync/change-definition';
import type { EditableRecord, RecordDefinition } from '@/domain/sync/record';

export const expenseFieldsSchema = z.strictObject({
  category: codeSchema,
  amount: moneySchema.positive(),
  date: businessDaySchema,
  note: noteSchema.nullable(),
});

const expenseDataSchema = expenseFieldsSchema.extend({ currency: currencySchema });

export type ExpenseFields = z.infer<typeof expenseFieldsSchema>;

export type Expense = EditableRecord & z.infer<typeof expenseDataSchema>;

export const expenseRecord: RecordDefinition<Expense> = {
  group: 'expenses',
  deriveEffects: ({ deleted, date, category, amount }) => ({
    dailyTotals: deleted ? [] : [{ businessDay: date, metric: 'expense', dimension: category, amount }],
  }),
};

function createExpenseActivity(
  action: ActivityAction,
  expense: Expense,
  values: Parameters<typeof createActivity>[2],
): ActivityDescription {
  return createActivity(
    action,
    { type: 'expense', id: expense.id, summary: expense.category },
    { ...values, note: expense.note },
  );
}

export const createExpenseChange = defineCreate({
  recordType: 'expense',
  schema: expenseDataSchema,
  permissions: ['manage_expenses'],
  buildFields({ change, store }) {
    assertStoreCurrency(change.data.currency, store);
    return { ...change.data, fieldStamps: {} };
  },
  describeActivity: (expense) =>
    createExpenseActivity('expense_created', expense, { newValue: expense.amount }),
});

export const updateExpenseChange = defineUpdate({
  recordType: 'expense',
  fieldsSchema: expenseFieldsSchema.partial(),
  permissions: ['manage_expenses'],
  describeActivity: (expense, previous) =>
    createExpenseActivity('expense_changed', expense, {
      oldValue: previous.amount,
      newValue: expense.amount,
    }),
});

export const deleteExpenseChange = defineUpdate({
  recordType: 'expense',
  fieldsSchema: deletionFieldsSchema,
  permissions: ['manage_expenses'],
  describeActivity: (expense) =>
    createExpenseActivity('expense_deleted', expense, { oldValue: expense.amount }),
});
