import { screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';

import { SAMPLE_OWNER } from '@/dev/sample-shop/accounts';
import { appActivity } from '@/lib/database/schema/device';
import { updateDeviceSettings } from '@/services/device-settings';

import { fillField, launchApp, signInToSampleShop, tapText } from './support/phone-app';

test("an app closed for 6 minutes opens with the system's biometric prompt, and falls back to the password", async () => {
  const context = await signInToSampleShop();
  await updateDeviceSettings(context, {
    biometricEnrollment: { userId: context.userId, credential: 'system' },
  });
  await context.settingsDatabase.orm.update(appActivity).set({ lastActiveMs: Date.now() - 6 * 60_000 });
  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });

  await launchApp('Verrouillé');

  await fillField('Mot de passe', SAMPLE_OWNER.password);
  expect(authenticateAsync).toHaveBeenCalledWith(expect.objectContaining({ disableDeviceFallback: true }));
  expect(screen.queryByText('Bonjour Awa')).not.toBeOnTheScreen();
  await tapText('Déverrouiller');
  expect(await screen.findByText('Bonjour Awa')).toBeOnTheScreen();
});
