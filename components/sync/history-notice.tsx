import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useLocalizer } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { getSyncProgress } from '@/services/sync/device-state';

/** Says that figures are incomplete for as long as history is downloading. */
export function HistoryNotice(): ReactNode {
  const { t, formatPercentage } = useLocalizer();
  const historyPct = useStoreQuery(getSyncProgress).data?.historyPct ?? 100;
  if (historyPct === 100) return null;
  return (
    <Notice
      icon="cloud-download"
      text={t('sync.historyProgress', { progress: formatPercentage(historyPct) })}
    />
  );
}
