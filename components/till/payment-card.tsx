import { useState, type ReactNode } from 'react';

import { useFormField } from '@/components/forms/field';
import { MoneyField } from '@/components/forms/text-field';
import { MeansFields, useMethodOptions } from '@/components/payments/means-fields';
import { PaymentSheet } from '@/components/payments/payment-sheet';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/chips';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { ValueRow } from '@/components/ui/value-row';
import { LIMITS } from '@/domain/limits';
import type { Money } from '@/domain/money';
import { sumPayments, type Payment, type SettlementMethod } from '@/domain/payments';
import { moneySchema } from '@/domain/schemas';
import { suggestTenderedAmounts } from '@/domain/tender';
import { useLocalizer, useNumberCodecs } from '@/hooks/use-formatter';
import { describeMeans, getMeansName } from '@/lib/payment-names';
import { useWorkspace } from '@/providers/store-provider';

/** Checkout adds up to two payments to the parts. */
const MAX_PART_COUNT = LIMITS.paymentCount - 2;

function CashFields({ due, keepableChange }: { due: Money; keepableChange: Money }): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const { currency } = useWorkspace().store;
  const { formatValue } = useNumberCodecs().money;
  const tendered = useFormField<string>('tendered');
  const amountOptions = [
    { value: '', label: t('till.exactAmount') },
    ...suggestTenderedAmounts(due, currency).map((amount) => ({
      value: formatValue(amount),
      label: formatMoney(amount),
    })),
  ];
  return (
    <>
      <MoneyField name="tendered" label={t('sales.tendered')} placeholder={formatValue(due)} />
      <ChoiceChips
        label={t('till.banknotes')}
        options={amountOptions}
        maxPerRow={amountOptions.length > 4 ? 3 : undefined}
        value={tendered.value}
        onChange={tendered.setValue}
      />
      {keepableChange > 0 && (
        <MoneyField
          name="changeKept"
          label={t('credit.lines.changeKept')}
          placeholder="0"
          suggestions={[formatValue(keepableChange)]}
        />
      )}
    </>
  );
}

function PaidParts({ due }: { due: Money }): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const { value: parts, setValue } = useFormField<Payment[]>('parts');
  return (
    <>
      {parts.map((part, index) => (
        <Row key={index}>
          <Column isFlexible>
            <ValueRow label={describeMeans(part, t)} value={formatMoney(part.amount)} />
          </Column>
          <IconButton
            icon="close"
            label={t('payments.remove', { name: getMeansName(part, t) })}
            onPress={() => setValue(parts.filter((other) => other !== part))}
          />
        </Row>
      ))}
      {due < 0 ? (
        <Notice hue="red" text={t('payments.partsTooLarge')} />
      ) : (
        <ValueRow label={t('payments.rest')} value={formatMoney(due)} variant="heading" color="amountDue" />
      )}
    </>
  );
}

type PaymentCardProps = { total: Money; change: Money; customer: { debt: Money } | null };

export function PaymentCard({ total, change, customer }: PaymentCardProps): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const [isSplitting, setIsSplitting] = useState(false);
  const method = useFormField<SettlementMethod>('method').value;
  const { value: parts, setValue: setParts } = useFormField<Payment[]>('parts');
  const methodOptions = useMethodOptions(customer !== null);
  const due = total - sumPayments(parts);
  const canAddPart = due > 0 && parts.length < MAX_PART_COUNT;
  const usableBalance = Math.min(due, -(customer?.debt ?? 0) - sumPayments(parts, 'account'));

  function addPart(part: Payment): void {
    setIsSplitting(false);
    setParts([...parts, part]);
  }

  return (
    <Card>
      <Column gap="xs">
        {canAddPart && usableBalance > 0 && method !== 'account' && (
          <Button
            variant="outlined"
            label={t('credit.useBalance', { amount: formatMoney(usableBalance) })}
            onPress={() => addPart({ method: 'account', amount: usableBalance })}
          />
        )}
        {parts.length > 0 && <PaidParts due={due} />}
        {(parts.length === 0 || due > 0) && (
          <>
            <MeansFields options={methodOptions} />
            {method === 'cash' && <CashFields due={due} keepableChange={customer ? change : 0} />}
            {method === 'account' && (
              <MoneyField name="paidNow" label={t('credit.paidNow')} placeholder="0" />
            )}
          </>
        )}
        {canAddPart && (
          <Button
            variant="plain"
            icon="call-split"
            label={t('payments.split')}
            onPress={() => setIsSplitting(true)}
          />
        )}
      </Column>
      {isSplitting && (
        <PaymentSheet
          title={t('payments.split')}
          methods={methodOptions.map(({ value }) => value)}
          amountSchema={moneySchema.positive().max(due, t('payments.atMost', { amount: formatMoney(due) }))}
          hint={t('payments.splitHint', { amount: formatMoney(due) })}
          submitLabel={t('common.add')}
          onSubmit={addPart}
          onClose={() => setIsSplitting(false)}
        />
      )}
    </Card>
  );
}
