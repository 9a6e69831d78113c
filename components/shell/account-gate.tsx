import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RecoveryCodeScreen } from '@/components/account/recovery-code';
import { LockScreen } from '@/components/lock/lock-screen';
import { StoreGate } from '@/components/shell/store-gate';
import { Column } from '@/components/ui/layout';
import { useIsLocked } from '@/hooks/use-account';
import { AccountProvider } from '@/providers/account-provider';
import { useDeviceSettings } from '@/providers/device-provider';
import { findActiveAccount, type DeviceAccount } from '@/services/device-settings';

function AccountContent({ account, children }: { account: DeviceAccount; children: ReactNode }): ReactNode {
  const { user, activeStoreId, unsavedRecoveryCode } = account;
  if (unsavedRecoveryCode !== null) return <RecoveryCodeScreen code={unsavedRecoveryCode} />;
  if (activeStoreId === null) return children;
  return (
    <StoreGate key={activeStoreId} storeId={activeStoreId} userId={user.id}>
      {children}
    </StoreGate>
  );
}

/** The lock hides the screens without unmounting them, so sync goes on and a half-filled form survives. */
export function AccountGate({ children }: { children: ReactNode }): ReactNode {
  const account = findActiveAccount(useDeviceSettings());
  const isLocked = useIsLocked();
  if (!account) return children;
  return (
    <AccountProvider value={account}>
      <Column isFlexible style={isLocked && styles.hidden}>
        <AccountContent key={account.user.id} account={account}>
          {children}
        </AccountContent>
      </Column>
      {isLocked && <LockScreen />}
    </AccountProvider>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
