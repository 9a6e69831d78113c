import { useTranslation } from 'react-i18next';

import { createNumberCodecs, type NumberCodecs } from '@/lib/form-schemas';
import { createFormatter, type Formatter, type Localizer } from '@/lib/format';
import { useLanguage } from '@/providers/language-provider';
import { useWorkspace } from '@/providers/store-provider';

export function useFormatter(): Formatter {
  return createFormatter(useLanguage(), useWorkspace().store);
}

export function useNumberCodecs(): NumberCodecs {
  return createNumberCodecs(useLanguage(), useWorkspace().store.currency);
}

export function useLocalizer(): Localizer {
  const { t } = useTranslation();
  return { ...useFormatter(), t };
}
