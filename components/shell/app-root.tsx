import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import type { Capabilities } from '@/lib/capabilities';
import { CapabilitiesProvider } from '@/providers/capabilities-provider';
import { DeviceOpenerProvider } from '@/providers/device-provider';
import type { DeviceContext } from '@/services/context';

type AppRootProps = {
  capabilities: Capabilities;
  getDevice: () => Promise<DeviceContext>;
  routes: ComponentProps<typeof ExpoRoot>['context'];
};

export function AppRoot({ capabilities, getDevice, routes }: AppRootProps): ReactNode {
  return (
    <CapabilitiesProvider value={capabilities}>
      <DeviceOpenerProvider value={getDevice}>
        <ExpoRoot context={routes} />
      </DeviceOpenerProvider>
    </CapabilitiesProvider>
  );
}
