import type { Notifications } from '@/lib/capabilities';
import { createEmitter } from '@/lib/emitter';

export function createNotifications(): Notifications {
  // Safari on iOS has the API only in an installed app.
  const isSupported = 'Notification' in window;
  const tapEvents = createEmitter();
  return {
    hasPermission: async () => isSupported && Notification.permission === 'granted',
    requestPermission: async () => isSupported && (await Notification.requestPermission()) === 'granted',
    async showNotification({ title, body }) {
      const options = { body, icon: '/icon-192.png' };
      // Chrome on Android shows notifications only through a service worker, which the dev server lacks.
      const registration = await navigator.serviceWorker.getRegistration();
      if (registration?.active) await registration.showNotification(title, options);
      else new Notification(title, options).addEventListener('click', () => tapEvents.emit());
    },
    addTapListener: tapEvents.addListener,
  };
}
