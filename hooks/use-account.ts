import { useAccount } from '@/providers/account-provider';
import { useDevice, useDeviceSettings } from '@/providers/device-provider';
import type { UserContext } from '@/services/context';

export function useUserContext(): UserContext {
  return { ...useDevice(), userId: useAccount().user.id };
}

export function useIsLocked(): boolean {
  const { activeUserId, unlockMethod } = useDeviceSettings();
  return activeUserId !== null && unlockMethod === null;
}
