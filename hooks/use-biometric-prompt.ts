import { useTranslation } from 'react-i18next';

import type { BiometricPrompt } from '@/lib/capabilities';

export function useBiometricPrompt(): BiometricPrompt {
  const { t } = useTranslation();
  return { message: t('lock.biometricPrompt'), cancelLabel: t('common.cancel') };
}
