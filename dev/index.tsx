import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/shell/app-root';
import type { Capabilities } from '@/lib/capabilities';
import { createCapabilities } from '@/platform/capabilities';

const PRELOAD_DELAY_MS = 3000;

const capabilities: Capabilities = {
  ...createCapabilities(),
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
};
const routes = require.context('../app', true, /\.tsx$/);

// The dev server has no service worker, so lazily loaded code is fetched before someone switches the network off.
setTimeout(() => {
  void Promise.allSettled([capabilities.prepareBarcodeDecoder(), capabilities.documents.preloadWriters()]);
}, PRELOAD_DELAY_MS);

registerRootComponent(() => <AppRoot capabilities={capabilities} routes={routes} />);
