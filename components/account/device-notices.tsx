import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useDevice, useDeviceSettings } from '@/providers/device-provider';
import { QUERY_KEYS } from '@/providers/query-client';
import { countUnsyncedOnDevice } from '@/services/account/sign-out';

/** Says why the app left a store, and how much work on the device is not synced. */
export function DeviceNotices(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { signInNotice, activeUserId } = useDeviceSettings();
  const { data: count = 0 } = useQuery({
    queryKey: QUERY_KEYS.unsyncedOnDevice,
    queryFn: () => countUnsyncedOnDevice(device),
    gcTime: 0,
  });
  return (
    <>
      {signInNotice && <Notice hue="yellow" text={t(`account.notices.${signInNotice}`)} />}
      {count > 0 && (
        <Notice text={t(activeUserId ? 'account.unsyncedInStores' : 'account.unsyncedOnDevice', { count })} />
      )}
    </>
  );
}
