import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SyncStatePill } from '@/components/sync/sync-badge';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { Amount } from '@/components/ui/text';
import { listSalePayments, sumPayments, type PaymentMethod } from '@/domain/payments';
import { useFormatter } from '@/hooks/use-formatter';
import { joinDetails } from '@/lib/format';
import type { SaleDetail } from '@/services/sales/sale-queries';

const PAYMENT_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash',
  mobile_money: 'cellphone',
  card: 'credit-card',
};

export function SaleStatusPill({ sale }: { sale: SaleDetail }): ReactNode {
  const { t } = useTranslation();
  return sale.status === 'voided' ? (
    <Pill hue="red" label={t('sales.voided')} />
  ) : (
    <SyncStatePill state={sale.syncState} />
  );
}

export function SaleRow({ sale }: { sale: SaleDetail }): ReactNode {
  const { formatMoney, formatShortDateTime } = useFormatter();
  const isVoided = sale.status === 'voided';
  return (
    <ListRow
      badge={{
        icon:
          sumPayments(listSalePayments(sale), 'account') > 0 ? 'notebook' : PAYMENT_ICONS[sale.paymentMethod],
        hue: isVoided ? 'red' : 'blue',
      }}
      title={sale.number}
      detail={joinDetails([formatShortDateTime(sale.createdAt), sale.cashierName])}
      onPress={() => router.push(`/sales/${sale.id}`)}
    >
      <Amount style={isVoided && styles.voidedAmount}>{formatMoney(sale.total)}</Amount>
      {(isVoided || sale.syncState !== 'synced') && <SaleStatusPill sale={sale} />}
      {!isVoided && sale.returnedTotal !== null && (
        <Amount variant="pill" color="orange">
          {formatMoney(-sale.returnedTotal)}
        </Amount>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  voidedAmount: { textDecorationLine: 'line-through' },
});
