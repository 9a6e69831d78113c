import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormField } from '@/components/forms/field';
import { MoneyField } from '@/components/forms/text-field';
import { Card } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/chips';
import { Column } from '@/components/ui/layout';
import { suggestTenderedAmounts } from '@/domain/cart';
import type { Money } from '@/domain/money';
import { PAYMENT_METHODS, type PaymentMethod } from '@/domain/records/sale';
import { useFormatter, useNumberCodecs } from '@/hooks/use-formatter';
import { useWorkspace } from '@/providers/store-provider';

export function PaymentCard({ total }: { total: Money }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useWorkspace().store;
  const { formatMoney } = useFormatter();
  const { formatValue } = useNumberCodecs().money;
  const method = useFormField<PaymentMethod>('paymentMethod');
  const tendered = useFormField<string>('tendered');
  const methodOptions = PAYMENT_METHODS.map((value) => ({
    value,
    label: t(`sales.paymentMethods.${value}`),
  }));
  const amountOptions = [
    { value: '', label: t('till.exactAmount') },
    ...suggestTenderedAmounts(total, currency).map((amount) => ({
      value: formatValue(amount),
      label: formatMoney(amount),
    })),
  ];

  return (
    <Card>
      <Column gap="xs">
        <ChoiceChips
          label={t('sales.payment')}
          options={methodOptions}
          value={method.value}
          onChange={method.setValue}
        />
        {method.value === 'cash' && (
          <>
            <MoneyField name="tendered" label={t('sales.tendered')} placeholder={formatValue(total)} />
            <ChoiceChips
              label={t('till.banknotes')}
              options={amountOptions}
              value={tendered.value}
              onChange={tendered.setValue}
            />
          </>
        )}
      </Column>
    </Card>
  );
}
