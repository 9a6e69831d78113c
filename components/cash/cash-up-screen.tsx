import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SlipScreen } from '@/components/sales/slip-screen';
import { FigureTile } from '@/components/ui/figure-tile';
import { RecordScreen } from '@/components/ui/record-screen';
import { useLocalizer } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { describeCashDifference, listCashUpBlocks } from '@/lib/documents/cash-up-document';
import { useWorkspace } from '@/providers/store-provider';
import { findCashUp } from '@/services/cash/cash-up';

export function CashUpScreen(): ReactNode {
  const localizer = useLocalizer();
  const { store } = useWorkspace();
  const { cashUpId } = useLocalSearchParams<{ cashUpId: string }>();
  const title = localizer.t('cash.summary');
  return (
    <RecordScreen title={title} query={useStoreQuery(findCashUp, cashUpId)}>
      {(cashUp) => (
        <SlipScreen
          title={title}
          documentTitle={`${title} ${cashUp.receiptPrefix} ${cashUp.businessDay}`}
          header={<FigureTile width="full" {...describeCashDifference(cashUp, localizer)} />}
          blocks={listCashUpBlocks(cashUp, store, localizer)}
        />
      )}
    </RecordScreen>
  );
}
