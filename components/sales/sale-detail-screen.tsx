import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentBlocks } from '@/components/sales/document-blocks';
import { ReversalButtons } from '@/components/sales/reversal-buttons';
import { SaleStatusPill } from '@/components/sales/sale-row';
import { Button } from '@/components/ui/button';
import { Card, IntroCard } from '@/components/ui/card';
import { FigureTile } from '@/components/ui/figure-tile';
import { Row } from '@/components/ui/layout';
import { LinkRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { RecordScreen } from '@/components/ui/record-screen';
import { Screen } from '@/components/ui/screen';
import { listSalePayments } from '@/domain/payments';
import { useLocalizer } from '@/hooks/use-formatter';
import { usePermission } from '@/hooks/use-permission';
import { useStoreQuery } from '@/hooks/use-store-query';
import { listSaleBlocks } from '@/lib/documents/receipt-document';
import { joinDetails } from '@/lib/format';
import { getMeansName } from '@/lib/payment-names';
import { findSaleWithReturns, type SaleWithReturns } from '@/services/sales/returns';

function SaleView({ sale }: { sale: SaleWithReturns }): ReactNode {
  const localizer = useLocalizer();
  const { t, formatMoney, formatDateTime } = localizer;
  const payments = listSalePayments(sale);
  const [firstPayment] = payments;
  const canReverse = usePermission('void_sale') && sale.status === 'completed';
  return (
    <Screen
      title={t('sales.sale')}
      isScrollable
      footer={
        <>
          {canReverse && <ReversalButtons sale={sale} />}
          <Button
            icon="receipt-text"
            label={t('receipt.title')}
            onPress={() => router.push(`/sales/${sale.id}/receipt`)}
          />
        </>
      }
    >
      <IntroCard
        overline={formatDateTime(sale.createdAt)}
        title={sale.number}
        subtitle={sale.cashierName}
        pill={<SaleStatusPill sale={sale} />}
      >
        <Row canWrap>
          <FigureTile width="half" hue="blue" label={t('common.amount')} value={formatMoney(sale.total)} />
          <FigureTile
            width="half"
            hue="slate"
            label={t('sales.payment')}
            value={
              firstPayment && payments.length === 1 ? getMeansName(firstPayment, t) : t('payments.several')
            }
          />
        </Row>
      </IntroCard>
      {sale.voidedAt !== null && (
        <Notice
          hue="red"
          text={t('common.cancelledBy', {
            name: sale.voidedByName,
            time: formatDateTime(sale.voidedAt),
            reason: sale.voidReason,
          })}
        />
      )}
      {sale.customerName !== null && (
        <Card>
          <LinkRow
            badge={{ name: sale.customerName, hue: 'violet' }}
            title={sale.customerName}
            detail={t('customers.customer')}
            onPress={() => router.push(`/customers/${sale.customerId}`)}
          />
        </Card>
      )}
      {sale.returns
        .filter(({ lines }) => lines.length > 0)
        .map((saleReturn) => (
          <Card key={saleReturn.id}>
            <LinkRow
              badge={{ icon: 'keyboard-return', hue: 'orange' }}
              title={joinDetails([t('returns.title'), formatMoney(saleReturn.total)])}
              detail={joinDetails([formatDateTime(saleReturn.createdAt), saleReturn.authorName])}
              onPress={() => router.push(`/returns/${saleReturn.id}`)}
            />
          </Card>
        ))}
      <Card title={t('common.lineCount', { count: sale.lines.length })}>
        <DocumentBlocks blocks={listSaleBlocks(sale, localizer)} />
      </Card>
    </Screen>
  );
}

export function SaleDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { saleId } = useLocalSearchParams<{ saleId: string }>();
  return (
    <RecordScreen title={t('sales.sale')} query={useStoreQuery(findSaleWithReturns, saleId)}>
      {(sale) => <SaleView sale={sale} />}
    </RecordScreen>
  );
}
