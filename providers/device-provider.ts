import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { QUERY_KEYS } from '@/providers/query-client';
import { createRequiredContext } from '@/providers/required-context';
import { lockIfDue, startLockMonitor } from '@/services/account/lock';
import type { DeviceContext } from '@/services/context';
import { getDeviceSettings, type DeviceSettings } from '@/services/device-settings';
import { startInactiveStoreSync } from '@/services/sync/inactive-stores';

export const [DeviceOpenerProvider, useDeviceOpener] =
  createRequiredContext<() => Promise<DeviceContext>>('DeviceOpenerProvider');

export const [DeviceProvider, useDevice] = createRequiredContext<DeviceContext>('DeviceProvider');

export const [DeviceSettingsProvider, useDeviceSettings] =
  createRequiredContext<DeviceSettings>('DeviceSettingsProvider');

type DeviceStartup = {
  device?: DeviceContext;
  settings?: DeviceSettings;
  error: Error | null;
  retry: () => void;
};

export function useDeviceStartup(): DeviceStartup {
  const getDevice = useDeviceOpener();
  const queryClient = useQueryClient();
  const deviceQuery = useQuery({
    queryKey: QUERY_KEYS.device,
    async queryFn() {
      const openedDevice = await getDevice();
      await lockIfDue(openedDevice);
      return openedDevice;
    },
    structuralSharing: false,
  });
  const device = deviceQuery.data;
  const settingsQuery = useQuery({
    queryKey: QUERY_KEYS.deviceSettings,
    queryFn: device ? () => getDeviceSettings(device) : skipToken,
  });

  useEffect(
    () =>
      device?.settingsDatabase.addWriteListener(
        () => void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.deviceSettings }),
      ),
    [device, queryClient],
  );

  useEffect(() => {
    const showLock = (): void => {
      queryClient.setQueryData<DeviceSettings>(
        QUERY_KEYS.deviceSettings,
        (settings) => settings && { ...settings, unlockMethod: null },
      );
    };
    return device && startLockMonitor(device, showLock);
  }, [device, queryClient]);

  useEffect(() => device && startInactiveStoreSync(device), [device]);

  const currentQuery = device ? settingsQuery : deviceQuery;
  return {
    device,
    settings: settingsQuery.data,
    error: currentQuery.error,
    retry: () => void currentQuery.refetch(),
  };
}
