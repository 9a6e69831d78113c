import { useSyncExternalStore } from 'react';

import { useStoreSession } from '@/providers/store-provider';
import type { SyncStatus } from '@/services/sync/sync-loop';

export function useSyncStatus(): SyncStatus {
  const { syncLoop } = useStoreSession();
  return useSyncExternalStore(syncLoop.addStatusListener, syncLoop.getStatus);
}
