import { useAction } from '@/hooks/use-action';
import { useDevice } from '@/providers/device-provider';
import { updateDeviceSettings, type DeviceSettings } from '@/services/device-settings';

export function useSettingsUpdate(): (changes: Partial<DeviceSettings>) => void {
  const device = useDevice();
  return useAction((changes: Partial<DeviceSettings>) => updateDeviceSettings(device, changes)).run;
}
