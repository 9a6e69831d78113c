import { useLocales } from 'expo-localization';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { selectLanguage, type Language } from '@/domain/language';
import { createI18n } from '@/lib/i18n';
import { useDeviceSettings } from '@/providers/device-provider';
import { createRequiredContext } from '@/providers/required-context';

const [LanguageContext, useLanguage] = createRequiredContext<Language>('LanguageProvider');

export { useLanguage };

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const phoneCodes = useLocales().map((locale) => locale.languageCode);
  const language = selectLanguage([useDeviceSettings().language, ...phoneCodes]);
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}
