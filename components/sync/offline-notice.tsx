import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useIsOnline } from '@/hooks/use-is-online';

export function OfflineNotice({ text }: { text?: string }): ReactNode {
  const { t } = useTranslation();
  return !useIsOnline() && <Notice hue="yellow" icon="wifi-off" text={text ?? t('account.needsNetwork')} />;
}
