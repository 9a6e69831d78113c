import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { SlipScreen } from '@/components/sales/slip-screen';
import { RecordScreen } from '@/components/ui/record-screen';
import { useLocalizer } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { listReturnBlocks } from '@/lib/documents/receipt-document';
import { useWorkspace } from '@/providers/store-provider';
import { findReturn } from '@/services/sales/returns';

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
