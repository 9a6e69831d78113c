import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

import type { Notifications } from '@/lib/capabilities';

const CHANNEL_ID = 'low-stock';

export function createNotifications(): Notifications {
  // Without a handler, nothing shows while the app is in front.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    hasPermission: async () => (await getPermissionsAsync()).granted,
    async requestPermission(channelName) {
      // Android 13 shows its prompt only once a channel exists.
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: AndroidImportance.DEFAULT,
      });
      return (await requestPermissionsAsync()).granted;
    },
    async showNotification(content) {
      await scheduleNotificationAsync({ content, trigger: { channelId: CHANNEL_ID } });
    },
    addTapListener(listener) {
      function handleTap(): void {
        clearLastNotificationResponse();
        listener();
      }
      // The tap that launched the app happened before any listener existed.
      if (getLastNotificationResponse()) handleTap();
      const subscription = addNotificationResponseReceivedListener(handleTap);
      return () => subscription.remove();
    },
  };
}
