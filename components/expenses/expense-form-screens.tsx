import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ExpenseCategoryField } from '@/components/expenses/expense-category-field';
import { DayField } from '@/components/forms/choice-fields';
import { FormScreen } from '@/components/forms/form-screen';
import { MoneyField, TextField } from '@/components/forms/text-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RecordScreen } from '@/components/ui/record-screen';
import { expenseFieldsSchema, type Expense, type ExpenseFields } from '@/domain/records/expense';
import { navigateBack } from '@/hooks/navigation';
import { useDeletion } from '@/hooks/use-deletion';
import { useEditSubmission } from '@/hooks/use-edit-submission';
import { useForm } from '@/hooks/use-form';
import { useNumberCodecs } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useToday } from '@/hooks/use-today';
import { textCodec } from '@/lib/form-schemas';
import { showMessage } from '@/providers/messages';
import { useStoreSession } from '@/providers/store-provider';
import { createExpense, deleteExpense, findExpense, updateExpense } from '@/services/expenses/expenses';

type ExpenseFormProps = {
  expense?: Expense;
  onSubmit: (fields: ExpenseFields) => Promise<void>;
  children?: ReactNode;
};

function ExpenseForm({ expense, onSubmit, children }: ExpenseFormProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useNumberCodecs();
  const today = useToday();
  const { shape } = expenseFieldsSchema;
  const form = useForm({
    initialValues: {
      amount: money.formatValue(expense?.amount ?? null),
      category: expense?.category ?? '',
      date: expense?.date ?? today,
      note: expense?.note ?? '',
    },
    schema: z.object({
      amount: money.parseWith(shape.amount),
      category: textCodec.parseWith(shape.category),
      date: shape.date.refine((day) => day <= today, t('validation.futureDay')),
      note: textCodec.parseWith(shape.note),
    }),
    onSubmit,
  });
  return (
    <FormScreen title={expense ? t('expenses.edit') : t('expenses.new')} form={form}>
      <Card>
        <MoneyField name="amount" label={t('common.amount')} isRequired />
        <ExpenseCategoryField />
        <DayField name="date" label={t('common.date')} isRequired maxDay={today} />
        <TextField name="note" label={t('common.note')} multiline />
      </Card>
      {children}
    </FormScreen>
  );
}

export function CreateExpenseScreen(): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();

  async function saveExpense(fields: ExpenseFields): Promise<void> {
    await createExpense(context, fields);
    showMessage({ text: t('expenses.saved') });
    navigateBack();
  }

  return <ExpenseForm onSubmit={saveExpense} />;
}

function ExpenseEditor({ expense }: { expense: Expense }): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const confirmDeletion = useDeletion(t('expenses.deleteTitle'), t('expenses.deleteMessage'), () =>
    deleteExpense(context, expense.id),
  );
  return (
    <ExpenseForm expense={expense} onSubmit={useEditSubmission(expense, updateExpense)}>
      <Button
        variant="plain"
        isDestructive
        icon="delete"
        label={t('common.delete')}
        onPress={confirmDeletion}
      />
    </ExpenseForm>
  );
}

export function EditExpenseScreen(): ReactNode {
  const { t } = useTranslation();
  const { expenseId } = useLocalSearchParams<{ expenseId: string }>();
  return (
    <RecordScreen title={t('expenses.edit')} query={useStoreQuery(findExpense, expenseId)}>
      {(expense) => <ExpenseEditor expense={expense} />}
    </RecordScreen>
  );
}
