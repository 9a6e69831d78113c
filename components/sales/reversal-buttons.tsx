import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ReversalSheet } from '@/components/stock/reversal-sheet';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { sumPayments } from '@/domain/payments';
import { computeVoidRefunds } from '@/domain/records/sale-void';
import { useLocalizer } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';
import { describePayments } from '@/lib/payment-names';
import { useStoreSession } from '@/providers/store-provider';
import type { SaleWithReturns } from '@/services/sales/returns';
import { voidSale } from '@/services/sales/void-sale';

function VoidSheet({ sale, onClose }: { sale: SaleWithReturns; onClose: () => void }): ReactNode {
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const { context } = useStoreSession();
  const refunds = computeVoidRefunds(sale, sale.returns);
  const paidOut = refunds.filter((refund) => refund.method !== 'account');
  const credit = sumPayments(refunds, 'account');
  const sentences = [
    paidOut.length > 0 &&
      t('sales.voidRefund', {
        total: formatMoney(sumPayments(paidOut)),
        means: describePayments(paidOut, localizer),
      }),
    credit > 0 && t('sales.voidCredit', { total: formatMoney(credit) }),
    t('sales.voidMessage'),
  ];
  return (
    <ReversalSheet
      title={t('sales.voidTitle', { number: sale.number })}
      message={sentences.filter(Boolean).join(' ')}
      submitLabel={t('sales.void')}
      reasons={t('sales.voidReasons', { returnObjects: true })}
      productIds={sale.lines.flatMap((line) => line.productId ?? [])}
      movedAt={sale.createdAt}
      onSubmit={(request) => voidSale(context, { ...request, saleId: sale.id })}
      onClose={onClose}
    />
  );
}

/** For a sale of an earlier day, it offers a return first, because a void changes that day's figures. */
export function ReversalButtons({ sale }: { sale: SaleWithReturns }): ReactNode {
  const { t, formatDay } = useLocalizer();
  const [openSheet, setOpenSheet] = useState<'advice' | 'void' | null>(null);
  const isFromEarlierDay = sale.businessDay < useToday();

  function openReturn(): void {
    setOpenSheet(null);
    router.push(`/sales/${sale.id}/return`);
  }

  return (
    <Row>
      <Button
        isFlexible
        variant="outlined"
        isDestructive
        label={t('sales.void')}
        onPress={() => setOpenSheet(isFromEarlierDay ? 'advice' : 'void')}
      />
      <Button isFlexible variant="outlined" label={t('returns.start')} onPress={openReturn} />
      {openSheet === 'void' && <VoidSheet sale={sale} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'advice' && (
        <Sheet title={t('returns.adviceTitle')} onClose={() => setOpenSheet(null)}>
          <Text color="secondaryText">{t('returns.advice', { day: formatDay(sale.businessDay) })}</Text>
          <Button label={t('returns.start')} onPress={openReturn} />
          <Button
            variant="plain"
            isDestructive
            label={t('returns.voidAnyway')}
            onPress={() => setOpenSheet('void')}
          />
        </Sheet>
      )}
    </Row>
  );
}
