import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentBlocks } from '@/components/sales/document-blocks';
import { ShareReceiptSheet } from '@/components/sales/share-receipt-sheet';
import { Button } from '@/components/ui/button';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { FigureTile } from '@/components/ui/figure-tile';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { RecordScreen } from '@/components/ui/record-screen';
import { Screen } from '@/components/ui/screen';
import { RADIUS, SPACING } from '@/constants/layout';
import { navigateBack } from '@/hooks/navigation';
import { useLocalizer } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { listReceiptBlocks } from '@/lib/documents/receipt-document';
import { usePalette } from '@/providers/palette-provider';
import { useWorkspace } from '@/providers/store-provider';
import { findSale, type SaleDetail } from '@/services/sales/sale-queries';

function Receipt({ sale, isNew }: { sale: SaleDetail; isNew: boolean }): ReactNode {
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const palette = usePalette();
  const [isSharing, setIsSharing] = useState(false);
  const blocks = listReceiptBlocks(sale, useWorkspace().store, localizer);
  const nextAction = isNew
    ? { label: t('till.title'), onPress: () => router.dismissTo('/sales/create') }
    : { label: t('common.close'), onPress: navigateBack };

  return (
    <Screen
      title={t('receipt.title')}
      isScrollable
      footer={
        <DoubleTapGuard>
          <Row>
            <Button
              isFlexible
              variant="outlined"
              icon="share-variant"
              label={t('common.share')}
              onPress={() => setIsSharing(true)}
            />
            <Button isFlexible {...nextAction} />
          </Row>
        </DoubleTapGuard>
      }
    >
      {isNew && sale.change > 0 && (
        <FigureTile
          width="full"
          hue="green"
          label={t('till.changeDue')}
          value={formatMoney(sale.change)}
          note={t('till.saleSaved')}
        />
      )}
      {isNew && sale.change === 0 && <Notice hue="green" icon="check-circle" text={t('till.saleSaved')} />}
      <View style={[styles.mat, { backgroundColor: palette.outline }]}>
        <View style={[styles.paper, { backgroundColor: palette.paper }]}>
          <DocumentBlocks blocks={blocks} color="onPaper" />
        </View>
      </View>
      {isSharing && (
        <ShareReceiptSheet
          title={t('receipt.numbered', { number: sale.number })}
          blocks={blocks}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Screen>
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

const styles = StyleSheet.create({
  mat: { alignItems: 'center', padding: SPACING.md, borderRadius: RADIUS.card },
  paper: { width: '100%', maxWidth: 380, padding: SPACING.lg, borderRadius: SPACING.md },
});
