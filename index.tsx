import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/shell/app-root';
import { createCapabilities } from '@/platform/capabilities';
import { enableOfflineStart } from '@/platform/offline-start';

const capabilities = createCapabilities();
const routes = require.context('./app', true, /\.tsx$/);

enableOfflineStart();
registerRootComponent(() => <AppRoot capabilities={capabilities} routes={routes} />);
