import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AccountGate } from '@/components/shell/account-gate';
import { DeviceGate } from '@/components/shell/device-gate';
import { RootStack } from '@/components/shell/root-stack';
import { createQueryClient } from '@/providers/query-client';

export default function RootLayout(): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <KeyboardProvider>
        <DeviceGate>
          <AccountGate>
            <RootStack />
          </AccountGate>
        </DeviceGate>
      </KeyboardProvider>
    </QueryClientProvider>
  );
}
