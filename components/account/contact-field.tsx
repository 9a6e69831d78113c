import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/forms/text-field';

export function ContactField(): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      name="contact"
      label={t('account.contact')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
