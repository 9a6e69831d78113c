import { router, type Href } from 'expo-router';

import { useDeviceSettings } from '@/providers/device-provider';
import { findActiveAccount } from '@/services/device-settings';

/** Goes to Home when the screen was opened by a link and has nothing behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The first screen for the device's state of sign-in. */
export function useStartHref(): Href {
  const settings = useDeviceSettings();
  const account = findActiveAccount(settings);
  if (!account) return settings.pendingChallenge ? '/verify' : '/sign-in';
  if (account.activeStoreId) return '/';
  return account.stores.length > 0 ? '/choose-store' : '/create-store';
}
