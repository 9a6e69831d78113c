import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/form-screen';
import { TextField } from '@/components/forms/text-field';
import {
  createMeansValues,
  createWalletShape,
  MeansFields,
  useMethodOptions,
} from '@/components/payments/means-fields';
import { ReturnLineRow } from '@/components/sales/return-line-row';
import { SlipScreen } from '@/components/sales/slip-screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { VirtualList } from '@/components/ui/paged-list';
import { RecordScreen } from '@/components/ui/record-screen';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import type { Money } from '@/domain/money';
import { SETTLEMENT_METHODS } from '@/domain/payments';
import {
  computeRefunds,
  computeReturn,
  listLineStates,
  sumReturns,
  type RequestedLine,
} from '@/domain/returns';
import { noteSchema } from '@/domain/schemas';
import { useForm } from '@/hooks/use-form';
import { useLocalizer } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { listReturnBlocks } from '@/lib/documents/receipt-document';
import { textCodec } from '@/lib/form-schemas';
import { describePayments } from '@/lib/payment-names';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { findReturn, findSaleWithReturns, returnGoods, type SaleWithReturns } from '@/services/sales/returns';

const AS_PAID = 'as_paid';

function RefundSheet({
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

function ReturnForm({ sale }: { sale: SaleWithReturns }): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const [requestsByIndex, setRequestsByIndex] = useState<Record<number, RequestedLine>>({});
  const [isRefunding, setIsRefunding] = useState(false);
  const rows = listLineStates(sale, sale.returns)
    .map((state, lineIndex) => ({
      state,
      request: requestsByIndex[lineIndex] ?? { lineIndex, qty: 0, isRestocked: true },
    }))
    .filter(({ state }) => sale.status === 'completed' && state.returned.qty < state.sold.qty);
  const lines = rows.map(({ request }) => request).filter(({ qty }) => qty > 0);
  const amount = sumReturns([computeReturn(sale, sale.returns, lines)]);
  const saveRequest = (request: RequestedLine): void =>
    setRequestsByIndex({ ...requestsByIndex, [request.lineIndex]: request });
  return (
    <Screen
      title={t('returns.numbered', { number: sale.number })}
      footer={
        <>
          <ValueRow
            label={t('returns.refund')}
            value={formatMoney(amount)}
            variant="display"
            color="amountDue"
          />
          <Button
            label={t('common.continue')}
            isDisabled={lines.length === 0}
            onPress={() => setIsRefunding(true)}
          />
        </>
      }
    >
      <VirtualList
        items={rows}
        getKey={({ request }) => String(request.lineIndex)}
        renderItem={(row) => <ReturnLineRow {...row} onChange={saveRequest} />}
        header={<Text color="secondaryText">{t('returns.hint')}</Text>}
        placeholder={<EmptyState icon="keyboard-return" text={t('returns.nothingLeft')} />}
      />
      {isRefunding && (
        <RefundSheet sale={sale} lines={lines} amount={amount} onClose={() => setIsRefunding(false)} />
      )}
    </Screen>
  );
}

export function CreateReturnScreen(): ReactNode {
  const { t } = useTranslation();
  const { saleId } = useLocalSearchParams<{ saleId: string }>();
  return (
    <RecordScreen title={t('returns.title')} query={useStoreQuery(findSaleWithReturns, saleId)}>
      {(sale) => <ReturnForm sale={sale} />}
    </RecordScreen>
  );
}

export function ReturnScreen(): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { store } = useWorkspace();
  const { saleReturnId } = useLocalSearchParams<{ saleReturnId: string }>();
  return (
    <RecordScreen title={t('returns.title')} query={useStoreQuery(findReturn, saleReturnId)}>
      {(saleReturn) => (
        <SlipScreen
          title={t('returns.title')}
          documentTitle={t('returns.numbered', { number: saleReturn.sale.number })}
          blocks={listReturnBlocks(saleReturn, store, localizer)}
        />
      )}
    </RecordScreen>
  );
}
