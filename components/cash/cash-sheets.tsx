import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ExpenseCategoryField } from '@/components/expenses/expense-category-field';
import { FormSheet } from '@/components/forms/form-screen';
import { MoneyField, TextField } from '@/components/forms/text-field';
import { expenseFieldsSchema } from '@/domain/records/expense';
import { moneySchema, noteSchema } from '@/domain/schemas';
import { useForm } from '@/hooks/use-form';
import { useNumberCodecs } from '@/hooks/use-formatter';
import { textCodec } from '@/lib/form-schemas';
import { useStoreSession } from '@/providers/store-provider';
import { closeShift, openShift, recordCashMovement, type CashMovement } from '@/services/cash/cash-up';

type CashSheetProps = { onClose: () => void };

export function OpenShiftSheet({ onClose }: CashSheetProps): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const form = useForm({
    initialValues: { float: '' },
    schema: z.object({ float: useNumberCodecs().money.parseWith(moneySchema) }),
    async onSubmit({ float }) {
      await openShift(context, float);
      onClose();
    },
  });
  return (
    <FormSheet title={t('cash.open')} form={form} onClose={onClose}>
      <MoneyField
        name="float"
        label={t('cash.sources.float')}
        hint={t('cash.floatHint')}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function CashMovementSheet({ kind, onClose }: CashSheetProps & Pick<CashMovement, 'kind'>): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const { shape } = expenseFieldsSchema;
  const form = useForm({
    initialValues: { amount: '', category: '', note: '' },
    schema: z.object({
      amount: useNumberCodecs().money.parseWith(shape.amount),
      category: kind === 'expense' ? textCodec.parseWith(shape.category) : z.string(),
      note: textCodec.parseWith(shape.note),
    }),
    async onSubmit(movement) {
      await recordCashMovement(context, { ...movement, kind });
      onClose();
    },
  });
  return (
    <FormSheet title={t(`cash.actions.${kind}`)} form={form} onClose={onClose}>
      <MoneyField name="amount" label={t('common.amount')} isRequired autoFocus />
      {kind === 'expense' && <ExpenseCategoryField />}
      <TextField name="note" label={t('common.note')} onSubmitEditing={form.submit} />
    </FormSheet>
  );
}

export function CloseShiftSheet({ onClose }: CashSheetProps): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const form = useForm({
    initialValues: { counted: '', note: '' },
    schema: z.object({
      counted: useNumberCodecs().money.parseWith(moneySchema),
      note: textCodec.parseWith(noteSchema.nullable()),
    }),
    async onSubmit(count) {
      const cashUpId = await closeShift(context, count);
      onClose();
      router.push(`/cash-ups/${cashUpId}`);
    },
  });
  return (
    <FormSheet title={t('cash.close')} form={form} submitLabel={t('cash.confirmClose')} onClose={onClose}>
      <MoneyField name="counted" label={t('cash.counted')} hint={t('cash.countHint')} isRequired autoFocus />
      <TextField name="note" label={t('common.note')} />
    </FormSheet>
  );
}
