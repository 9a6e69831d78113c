import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SlipScreen } from '@/components/sales/slip-screen';
import { ReversalSheet } from '@/components/stock/reversal-sheet';
import { Button } from '@/components/ui/button';
import { RecordScreen } from '@/components/ui/record-screen';
import type { AccountEntry } from '@/domain/records/account-entry';
import { useLocalizer } from '@/hooks/use-formatter';
import { usePermission } from '@/hooks/use-permission';
import { useStoreQuery } from '@/hooks/use-store-query';
import { getEntryTitle, listAccountEntryBlocks } from '@/lib/documents/account-documents';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { reverseAccountEntry } from '@/services/credit/credit-commands';
import { findAccountEntry } from '@/services/credit/statement';

function ReverseEntryButton({ entry }: { entry: AccountEntry }): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        isDestructive
        icon="undo"
        label={t('credit.reverse')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReversalSheet
          title={t('credit.reverse')}
          message={t('credit.reverseMessage')}
          submitLabel={t('credit.confirmReversal')}
          reasons={t('credit.reverseReasons', { returnObjects: true })}
          productIds={[]}
          movedAt={entry.createdAt}
          onSubmit={({ reason }) => reverseAccountEntry(context, entry.id, reason)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function AccountEntryScreen(): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { store } = useWorkspace();
  const canReverse = usePermission('void_sale');
  const { accountEntryId } = useLocalSearchParams<{ accountEntryId: string }>();
  return (
    <RecordScreen title={t('receipt.title')} query={useStoreQuery(findAccountEntry, accountEntryId)}>
      {(entry) => (
        <SlipScreen
          title={t('receipt.title')}
          documentTitle={`${getEntryTitle(entry, t)} ${entry.customerName} ${entry.businessDay}`}
          blocks={listAccountEntryBlocks(entry, store, localizer)}
        >
          {canReverse && entry.reversalReason === null && <ReverseEntryButton entry={entry} />}
        </SlipScreen>
      )}
    </RecordScreen>
  );
}
