import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/form-screen';
import { TextField } from '@/components/forms/text-field';
import {
  createMeansValues,
  createWalletShape,
  MeansFields,
  useMethodOptions,
} from '@/components/payments/means-fields';
import { Notice } from '@/components/ui/notice';
import type { Money } from '@/domain/money';
import { SETTLEMENT_METHODS } from '@/domain/payments';
import { computeRefunds, type RequestedLine } from '@/domain/returns';
import { noteSchema } from '@/domain/schemas';
import { useForm } from '@/hooks/use-form';
import { useLocalizer } from '@/hooks/use-formatter';
import { textCodec } from '@/lib/form-schemas';
import { describePayments } from '@/lib/payment-names';
import { useStoreSession } from '@/providers/store-provider';
import { returnGoods, type SaleWithReturns } from '@/services/sales/returns';

const AS_PAID = 'as_paid';

export function RefundSheet({
  sale,
  lines,
  amount,
  onClose,
}: {
  sale: SaleWithReturns;
  lines: RequestedLine[];
  amount: Money;
  onClose: () => void;
}): ReactNode {
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const { context } = useStoreSession();
  const refundsAsPaid = computeRefunds(sale, sale.returns, amount);
  const isSplit = refundsAsPaid.length > 1;
  const options = [
    ...(isSplit ? [{ value: AS_PAID, label: t('returns.asPaid') }] : []),
    ...useMethodOptions(sale.customerId !== null),
  ];
  const form = useForm({
    initialValues: {
      ...createMeansValues<string>(isSplit ? AS_PAID : (refundsAsPaid[0]?.method ?? 'cash')),
      wallet: refundsAsPaid[0]?.wallet ?? '',
      note: '',
    },
    schema: (values) =>
      z.object({
        method: z.enum([AS_PAID, ...SETTLEMENT_METHODS]),
        ...createWalletShape(values.method),
        note: textCodec.parseWith(noteSchema.nullable()),
      }),
    async onSubmit({ method, wallet, reference, note }) {
      const returnId = await returnGoods(context, {
        saleId: sale.id,
        lines,
        note,
        means: method === AS_PAID ? null : { method, wallet, reference },
      });
      onClose();
      router.replace(`/returns/${returnId}`);
    },
  });
  return (
    <FormSheet
      title={t('returns.refundTitle', { amount: formatMoney(amount) })}
      form={form}
      submitLabel={t('returns.confirm')}
      onClose={onClose}
    >
      <MeansFields options={options} />
      {form.values.method === AS_PAID && <Notice text={describePayments(refundsAsPaid, localizer)} />}
      <TextField name="note" label={t('common.reason')} placeholder={t('common.optional')} />
    </FormSheet>
  );
}
