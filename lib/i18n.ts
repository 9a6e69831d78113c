// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '@/domain/language';
import { formatNumber } from '@/lib/format';
import { en } from '@/locales/en/translation';
import { fr } from '@/locales/fr/translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: { fr: { translation: fr }, en: { translation: en } },
    // React and the document renderers escape text themselves.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('integer', (value: number) => formatNumber(value, language));
  return i18n;
}
