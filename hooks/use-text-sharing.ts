import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/use-action';
import { useCapabilities } from '@/providers/capabilities-provider';
import { showMessage } from '@/providers/messages';

export function useTextSharing(): (text: string) => void {
  const { t } = useTranslation();
  const { documents } = useCapabilities();
  return useAction(async (text: string) => {
    if ((await documents.shareText(text)) === 'copied') showMessage({ text: t('common.textCopied') });
  }, t('errors.notShared')).run;
}
