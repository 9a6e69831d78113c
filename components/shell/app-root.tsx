import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import type { Capabilities } from '@/lib/capabilities';
import { CapabilitiesProvider } from '@/providers/capabilities-provider';

type AppRootProps = { capabilities: Capabilities; routes: ComponentProps<typeof ExpoRoot>['context'] };

export function AppRoot({ capabilities, routes }: AppRootProps): ReactNode {
  return (
    <CapabilitiesProvider value={capabilities}>
      <ExpoRoot context={routes} />
    </CapabilitiesProvider>
  );
}
