import { useCalendars, useLocales } from 'expo-localization';

import { guessCountry, type CountryCode } from '@/domain/countries';
import { useDeviceSettings } from '@/providers/device-provider';

/** The country that the user chose for their number, or else the one that the phone seems to be in. */
export function usePhoneCountry(): CountryCode {
  const [{ timeZone }] = useCalendars();
  const [{ regionCode }] = useLocales();
  return useDeviceSettings().phoneCountry ?? guessCountry(timeZone, regionCode);
}
