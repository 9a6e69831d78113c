import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/shell/app-root';
import { createRelayGateway } from '@/dev/stand-ins/push-gateway';
import type { Capabilities } from '@/lib/capabilities';
import { registerBackgroundTask } from '@/platform/background-task';
import { createCapabilities } from '@/platform/capabilities';
import { createDeviceOpener } from '@/services/device';
import { syncInBackground } from '@/services/sync/background-sync';

const PRELOAD_DELAY_MS = 3000;

const realCapabilities = createCapabilities();
const capabilities: Capabilities = {
  ...realCapabilities,
  pushGateway: createRelayGateway(process.env.EXPO_PUBLIC_PUSH_RELAY_URL ?? '', realCapabilities),
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
};
const getDevice = createDeviceOpener(capabilities);
const routes = require.context('../app', true, /\.tsx$/);

// The dev server has no service worker, so lazily loaded code is fetched before someone switches the network off.
setTimeout(() => {
  void Promise.allSettled([capabilities.prepareBarcodeDecoder(), capabilities.documents.preloadWriters()]);
}, PRELOAD_DELAY_MS);

registerBackgroundTask(async () => syncInBackground(await getDevice(), capabilities));
registerRootComponent(() => <AppRoot capabilities={capabilities} getDevice={getDevice} routes={routes} />);
