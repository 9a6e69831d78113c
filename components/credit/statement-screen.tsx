import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SlipScreen } from '@/components/sales/slip-screen';
import { HistoryNotice } from '@/components/sync/history-notice';
import { RecordScreen } from '@/components/ui/record-screen';
import { useLocalizer } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { listStatementBlocks } from '@/lib/documents/account-documents';
import { useWorkspace } from '@/providers/store-provider';
import { listStatement } from '@/services/credit/statement';
import { findCustomer } from '@/services/customers/customer-queries';

const LATEST_ENTRIES = { offset: 0, limit: 60 };

export function StatementScreen(): ReactNode {
  const localizer = useLocalizer();
  const { store } = useWorkspace();
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const linesQuery = useStoreQuery(listStatement, customerId, LATEST_ENTRIES);
  const title = localizer.t('credit.statement');
  return (
    <RecordScreen title={title} query={useStoreQuery(findCustomer, customerId)}>
      {(customer) => (
        <RecordScreen title={title} query={linesQuery}>
          {(lines) => (
            <SlipScreen
              title={title}
              documentTitle={`${title} ${customer.name}`}
              header={<HistoryNotice />}
              blocks={listStatementBlocks(customer, lines, store, localizer)}
            />
          )}
        </RecordScreen>
      )}
    </RecordScreen>
  );
}
