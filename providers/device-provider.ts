import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { QUERY_KEYS } from '@/providers/query-client';
import { createRequiredContext } from '@/providers/required-context';
import type { DeviceContext } from '@/services/context';
import { getDeviceSettings, type DeviceSettings } from '@/services/device-settings';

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
    queryFn: getDevice,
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

  const currentQuery = device ? settingsQuery : deviceQuery;
  return {
    device,
    settings: settingsQuery.data,
    error: currentQuery.error,
    retry: () => void currentQuery.refetch(),
  };
}
