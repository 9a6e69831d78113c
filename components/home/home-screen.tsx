import { useState, type ReactNode } from 'react';

import { AttentionCard } from '@/components/home/attention-card';
import { FiguresCard } from '@/components/home/figures-card';
import { FirstStepsCard } from '@/components/home/first-steps-card';
import { GlanceCard } from '@/components/home/glance-card';
import { HomeFrame } from '@/components/home/home-frame';
import { MainTiles } from '@/components/home/main-tiles';
import { OwnSalesCard } from '@/components/home/own-sales-card';
import { Shortcuts } from '@/components/home/shortcuts';
import { RevenueChart } from '@/components/reports/revenue-chart';
import { TopProducts } from '@/components/reports/top-products';
import { ClockNotice } from '@/components/sync/clock-notice';
import { HistoryNotice } from '@/components/sync/history-notice';
import { resolvePeriod, type Period } from '@/domain/periods';
import { usePermission } from '@/hooks/use-permission';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useToday } from '@/hooks/use-today';
import { hasAnyRecord } from '@/services/store/store-settings';
import { getSyncProgress } from '@/services/sync/device-state';

export function HomeScreen(): ReactNode {
  const canViewReports = usePermission('view_reports');
  const [period, setPeriod] = useState<Period>('today');
  const range = resolvePeriod(period, useToday());
  const hasSales = useStoreQuery(hasAnyRecord, 'sale').data;
  const isHistoryComplete = useStoreQuery(getSyncProgress).data?.historyPct === 100;
  return (
    <HomeFrame>
      {canViewReports ? <FiguresCard period={period} onChangePeriod={setPeriod} /> : <OwnSalesCard />}
      <MainTiles />
      <ClockNotice />
      <HistoryNotice />
      {usePermission('manage_team') && <AttentionCard />}
      {hasSales === false && isHistoryComplete && <FirstStepsCard />}
      <GlanceCard />
      {canViewReports && hasSales && <RevenueChart range={range} />}
      {canViewReports && hasSales && <TopProducts range={range} />}
      <Shortcuts />
    </HomeFrame>
  );
}
