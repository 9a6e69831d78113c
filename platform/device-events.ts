import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import type { Connectivity, Lifecycle } from '@/lib/capabilities';

export const connectivity: Connectivity = {
  getIsOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  addListener(listener) {
    let previousState = '';
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      // Android also emits when only the signal strength changes.
      const state = [type, isConnected, isInternetReachable].join();
      if (state !== previousState) listener(isConnected !== false);
      previousState = state;
    });
    return () => subscription.remove();
  },
};

export const lifecycle: Lifecycle = {
  addListener(listener) {
    // iOS reports `inactive` for system prompts and share sheets, during which the app is still in front.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener('foreground');
      if (state === 'background') listener('background');
    });
    return () => subscription.remove();
  },
};
