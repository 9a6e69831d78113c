import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentBlocks } from '@/components/sales/document-blocks';
import { SaleStatusPill } from '@/components/sales/sale-row';
import { ReversalSheet } from '@/components/stock/reversal-sheet';
import { Button } from '@/components/ui/button';
import { Card, IntroCard } from '@/components/ui/card';
import { FigureTile } from '@/components/ui/figure-tile';
import { Row } from '@/components/ui/layout';
import { LinkRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { RecordScreen } from '@/components/ui/record-screen';
import { Screen } from '@/components/ui/screen';
import { useLocalizer } from '@/hooks/use-formatter';
import { usePermission } from '@/hooks/use-permission';
import { useStoreQuery } from '@/hooks/use-store-query';
import { listSaleBlocks } from '@/lib/documents/receipt-document';
import { useStoreSession } from '@/providers/store-provider';
import { findSale, type SaleDetail } from '@/services/sales/sale-queries';
import { voidSale } from '@/services/sales/void-sale';

function SaleView({ sale }: { sale: SaleDetail }): ReactNode {
  const localizer = useLocalizer();
  const { t, formatMoney, formatDateTime } = localizer;
  const { context } = useStoreSession();
  const canVoid = usePermission('void_sale') && sale.status === 'completed';
  const [isVoiding, setIsVoiding] = useState(false);
  return (
    <Screen
      title={t('sales.sale')}
      isScrollable
      footer={
        <Row>
          {canVoid && (
            <Button
              isFlexible
              variant="outlined"
              isDestructive
              label={t('sales.void')}
              onPress={() => setIsVoiding(true)}
            />
          )}
          <Button
            isFlexible
            icon="receipt-text"
            label={t('receipt.title')}
            onPress={() => router.push(`/sales/${sale.id}/receipt`)}
          />
        </Row>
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
            value={t(`sales.paymentMethods.${sale.paymentMethod}`)}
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
      <Card title={t('common.lineCount', { count: sale.lines.length })}>
        <DocumentBlocks blocks={listSaleBlocks(sale, localizer)} />
      </Card>
      {isVoiding && (
        <ReversalSheet
          title={t('sales.voidTitle', { number: sale.number })}
          message={t('sales.voidMessage', { total: formatMoney(sale.total) })}
          submitLabel={t('sales.void')}
          reasons={t('sales.voidReasons', { returnObjects: true })}
          lines={sale.lines}
          movedAt={sale.createdAt}
          onSubmit={(request) => voidSale(context, { ...request, saleId: sale.id })}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </Screen>
  );
}

export function SaleDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { saleId } = useLocalSearchParams<{ saleId: string }>();
  return (
    <RecordScreen title={t('sales.sale')} query={useStoreQuery(findSale, saleId)}>
      {(sale) => <SaleView sale={sale} />}
    </RecordScreen>
  );
}
