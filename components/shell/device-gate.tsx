import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';

import { StartupScreen } from '@/components/shell/startup-screen';
import { ConfirmationHost } from '@/components/ui/confirmation-host';
import { ICON_FONT } from '@/components/ui/icon';
import { MessageHost } from '@/components/ui/message-host';
import { DeviceProvider, DeviceSettingsProvider, useDeviceStartup } from '@/providers/device-provider';
import { LanguageProvider } from '@/providers/language-provider';
import { PaletteProvider } from '@/providers/palette-provider';
import { DEFAULT_DEVICE_SETTINGS } from '@/services/device-settings';

/** Renders `children` once the fonts and the device's settings have loaded. */
export function DeviceGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...ICON_FONT,
  });
  const { device, settings, error, retry } = useDeviceStartup();
  const isReady = device && settings && (areFontsLoaded || fontError);
  return (
    <DeviceSettingsProvider value={settings ?? DEFAULT_DEVICE_SETTINGS}>
      <LanguageProvider>
        <PaletteProvider>
          <ConfirmationHost>
            {isReady ? (
              <DeviceProvider value={device}>{children}</DeviceProvider>
            ) : (
              <StartupScreen error={error} retry={retry} />
            )}
          </ConfirmationHost>
          <MessageHost />
        </PaletteProvider>
      </LanguageProvider>
    </DeviceSettingsProvider>
  );
}
