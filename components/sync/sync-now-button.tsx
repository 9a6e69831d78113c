import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useLocalizer } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { showMessage } from '@/providers/messages';
import { useStoreSession } from '@/providers/store-provider';
import { getSyncProgress } from '@/services/sync/device-state';

export function SyncNowButton(): ReactNode {
  const { t, formatDateTime } = useLocalizer();
  const { syncLoop } = useStoreSession();
  const { problem } = useSyncStatus();
  const lastSyncedAt = useStoreQuery(getSyncProgress).data?.lastSyncedAt;
  const sync = useAction(async () => {
    const outcome = await syncLoop.syncNow();
    showMessage(outcome ? { text: t('sync.notPossible'), hue: 'yellow' } : { text: t('sync.finished') });
  });
  return (
    <>
      <Text variant="hint" color="secondaryText">
        {problem && `${t(`sync.problems.${problem}`)}\n`}
        {lastSyncedAt ? t('sync.lastSync', { time: formatDateTime(lastSyncedAt) }) : t('sync.syncing')}
      </Text>
      <Button
        variant="outlined"
        icon="sync"
        label={t('sync.syncNow')}
        isBusy={sync.isRunning}
        onPress={sync.run}
      />
    </>
  );
}
