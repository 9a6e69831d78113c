import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeFrame } from '@/components/home/home-frame';
import { MainTiles } from '@/components/home/main-tiles';
import { Shortcuts } from '@/components/home/shortcuts';
import { TodayCard } from '@/components/home/today-card';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { useStoreQuery } from '@/hooks/use-store-query';
import { hasAnyRecord } from '@/services/store/store-settings';
import { getSyncProgress } from '@/services/sync/device-state';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const hasSales = useStoreQuery(hasAnyRecord, 'sale').data;
  const isHistoryComplete = useStoreQuery(getSyncProgress).data?.historyPct === 100;
  return (
    <HomeFrame>
      <TodayCard />
      <MainTiles />
      {hasSales === false && isHistoryComplete && (
        <Card>
          <EmptyState icon="cart" text={t('home.noSales')} />
        </Card>
      )}
      <Shortcuts />
    </HomeFrame>
  );
}
