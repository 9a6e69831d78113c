import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { BiometricPrompt, Biometrics } from '@/lib/capabilities';

/** The phone's own passcode is no fallback: on a shared phone everyone knows it. */
async function showPrompt({ message, cancelLabel }: BiometricPrompt): Promise<boolean> {
  const { success } = await authenticateAsync({
    promptMessage: message,
    cancelLabel,
    fallbackLabel: '',
    disableDeviceFallback: true,
    biometricsSecurityLevel: 'strong',
  });
  return success;
}

export const biometrics: Biometrics = {
  isAvailable: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,
  enroll: async (_accountName, prompt) => ((await showPrompt(prompt)) ? 'system' : null),
  authenticate: (_credential, prompt) => showPrompt(prompt),
};
