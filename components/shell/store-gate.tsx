import type { ReactNode } from 'react';

import { FirstSyncScreen } from '@/components/account/first-sync-screen';
import { AlertListener } from '@/components/alerts/alert-listener';
import { StartupScreen } from '@/components/shell/startup-screen';
import { useStoreQuery } from '@/hooks/use-store-query';
import { StoreSessionProvider, useStoreStartup, WorkspaceProvider } from '@/providers/store-provider';
import { findReadyWorkspace } from '@/services/store/workspace';

function WorkspaceGate({ children }: { children: ReactNode }): ReactNode {
  const { data: workspace, error, retry } = useStoreQuery(findReadyWorkspace);
  if (workspace === undefined) return <StartupScreen error={error} retry={retry} />;
  if (workspace === null) return <FirstSyncScreen />;
  return (
    <WorkspaceProvider value={workspace}>
      {children}
      <AlertListener />
    </WorkspaceProvider>
  );
}

/** Renders `children` once the store is open and its catalogue is on the device. */
export function StoreGate({
  storeId,
  userId,
  children,
}: {
  storeId: string;
  userId: string;
  children: ReactNode;
}): ReactNode {
  const { session, error, retry } = useStoreStartup(storeId, userId);
  if (!session) return <StartupScreen error={error} retry={retry} />;
  return (
    <StoreSessionProvider value={session}>
      <WorkspaceGate>{children}</WorkspaceGate>
    </StoreSessionProvider>
  );
}
