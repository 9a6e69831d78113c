import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDevice } from '@/providers/device-provider';
import { QUERY_KEYS, refreshQueries } from '@/providers/query-client';
import { createRequiredContext } from '@/providers/required-context';
import type { StoreContext } from '@/services/context';
import { openStore } from '@/services/device';
import { openDraftSession, type DraftSession } from '@/services/draft-session';
import type { Workspace } from '@/services/store/workspace';
import { startSyncLoop, type SyncLoop } from '@/services/sync/sync-loop';

export type StoreSession = { context: StoreContext; drafts: DraftSession; syncLoop: SyncLoop };

export const [StoreSessionProvider, useStoreSession] =
  createRequiredContext<StoreSession>('StoreSessionProvider');

export const [WorkspaceProvider, useWorkspace] = createRequiredContext<Workspace>('WorkspaceProvider');

type StoreStartup = { session: StoreSession | null; error: Error | null; retry: () => void };

/** Opens the store and runs its sync loop while the calling component is mounted. */
export function useStoreStartup(storeId: string, userId: string): StoreStartup {
  const device = useDevice();
  const queryClient = useQueryClient();
  const [session, setSession] = useState<StoreSession | null>(null);
  const {
    data: opened,
    error,
    refetch,
  } = useQuery({
    queryKey: [...QUERY_KEYS.storeSession, storeId, userId],
    async queryFn() {
      const context = await openStore(device, storeId, userId);
      return { context, drafts: await openDraftSession(context) };
    },
    structuralSharing: false,
    gcTime: 0,
  });

  useEffect(() => {
    if (!opened) return;
    const { database, lifecycle } = opened.context;
    const removeWriteListener = database.addWriteListener(
      (tables) => void refreshQueries(queryClient, tables),
    );
    // Another window or a background task may have written while the app was away.
    const removeLifecycleListener = lifecycle.addListener((state) => {
      if (state === 'foreground') database.reportExternalWrite();
    });
    const syncLoop = startSyncLoop(opened.context);
    setSession({ ...opened, syncLoop });
    return () => {
      removeWriteListener();
      removeLifecycleListener();
      void syncLoop.stop();
      queryClient.removeQueries({ queryKey: QUERY_KEYS.storeData });
    };
  }, [opened, queryClient]);

  return { session, error, retry: () => void refetch() };
}
