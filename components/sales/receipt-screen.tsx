import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SlipScreen } from '@/components/sales/slip-screen';
import { FigureTile } from '@/components/ui/figure-tile';
import { Notice } from '@/components/ui/notice';
import { RecordScreen } from '@/components/ui/record-screen';
import { useLocalizer } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { listReceiptBlocks } from '@/lib/documents/receipt-document';
import { useWorkspace } from '@/providers/store-provider';
import { findSale, type SaleDetail } from '@/services/sales/sale-queries';

function Receipt({ sale, isNew }: { sale: SaleDetail; isNew: boolean }): ReactNode {
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const changeDue = sale.change - sale.changeKept;
  const confirmation =
    changeDue > 0 ? (
      <FigureTile
        width="full"
        hue="green"
        label={t('till.changeDue')}
        value={formatMoney(changeDue)}
        note={t('till.saleSaved')}
      />
    ) : (
      <Notice hue="green" icon="check-circle" text={t('till.saleSaved')} />
    );
  return (
    <SlipScreen
      title={t('receipt.title')}
      documentTitle={t('receipt.numbered', { number: sale.number })}
      blocks={listReceiptBlocks(sale, useWorkspace().store, localizer)}
      header={isNew && confirmation}
      mainAction={
        isNew ? { label: t('till.title'), onPress: () => router.dismissTo('/sales/create') } : undefined
      }
    />
  );
}

export function ReceiptScreen(): ReactNode {
  const { t } = useTranslation();
  const { saleId, isNew } = useLocalSearchParams<{ saleId: string; isNew?: 'true' }>();
  return (
    <RecordScreen title={t('receipt.title')} query={useStoreQuery(findSale, saleId)}>
      {(sale) => <Receipt sale={sale} isNew={isNew === 'true'} />}
    </RecordScreen>
  );
}
