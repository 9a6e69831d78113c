import { createFormatter } from '@/lib/format';
import { createI18n } from '@/lib/i18n';

export function createLocalizer(language, store) {
  return { ...createFormatter(language, store), t: createI18n(language).t };
}
