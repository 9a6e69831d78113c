import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/shell/app-root';
import { registerBackgroundTask } from '@/platform/background-task';
import { createCapabilities } from '@/platform/capabilities';
import { enableOfflineStart } from '@/platform/offline-start';
import { createDeviceOpener } from '@/services/device';
import { syncInBackground } from '@/services/sync/background-sync';

const capabilities = createCapabilities();
const getDevice = createDeviceOpener(capabilities);
const routes = require.context('./app', true, /\.tsx$/);

enableOfflineStart();
registerBackgroundTask(async () => syncInBackground(await getDevice(), capabilities));
registerRootComponent(() => <AppRoot capabilities={capabilities} getDevice={getDevice} routes={routes} />);
