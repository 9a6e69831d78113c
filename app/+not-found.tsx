import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useDeviceSettings } from '@/providers/device-provider';

export default function NotFoundRoute(): ReactNode {
  const { activeUser, activeStoreId, pendingChallenge } = useDeviceSettings();
  if (!activeUser) return <Redirect href={pendingChallenge ? '/verify' : '/sign-in'} />;
  return <Redirect href={activeStoreId ? '/' : '/create-store'} />;
}
