import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/form-screen';
import { MoneyField } from '@/components/forms/text-field';
import { createMeansValues, createWalletShape, MeansFields } from '@/components/payments/means-fields';
import type { Money } from '@/domain/money';
import { SETTLEMENT_METHODS, type Payment, type SettlementMethod } from '@/domain/payments';
import { useForm } from '@/hooks/use-form';
import { useNumberCodecs } from '@/hooks/use-formatter';

type PaymentSheetProps<Method extends SettlementMethod> = {
  title: string;
  methods: readonly Method[];
  amountSchema: z.ZodType<Money>;
  hint?: string;
  /** Offered as a chip under the amount. */
  suggestedAmount?: Money;
  submitLabel: string;
  onSubmit: (payment: Payment & { method: Method }) => Promise<void> | void;
  onClose: () => void;
};

export function PaymentSheet<Method extends SettlementMethod>({
  methods,
  amountSchema,
  hint,
  suggestedAmount,
  onSubmit,
  ...sheet
}: PaymentSheetProps<Method>): ReactNode {
  const { t } = useTranslation();
  const { money } = useNumberCodecs();
  const form = useForm({
    initialValues: { amount: '', ...createMeansValues('cash') },
    schema: (values) =>
      z.object({
        amount: money.parseWith(amountSchema),
        method: z.enum(SETTLEMENT_METHODS),
        ...createWalletShape(values.method),
      }),
    onSubmit: (payment) => onSubmit(payment as Payment & { method: Method }),
  });
  return (
    <FormSheet form={form} {...sheet}>
      <MoneyField
        name="amount"
        label={t('common.amount')}
        hint={hint}
        suggestions={suggestedAmount ? [money.formatValue(suggestedAmount)] : []}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <MeansFields
        options={methods.map((value) => ({
          value,
          label: t(`sales.paymentMethods.${value as SettlementMethod}`),
        }))}
      />
    </FormSheet>
  );
}
