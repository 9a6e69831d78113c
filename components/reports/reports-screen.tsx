import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PeriodChips } from '@/components/periods/period-chips';
import { ExportBar } from '@/components/reports/export-bar';
import { ReportView } from '@/components/reports/report-view';
import { Button } from '@/components/ui/button';
import { IntroCard } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/chips';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { resolvePeriod, serializePeriod } from '@/domain/periods';
import { useLocalizer } from '@/hooks/use-formatter';
import { usePeriodParameter } from '@/hooks/use-period-parameter';
import { usePermission } from '@/hooks/use-permission';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useToday } from '@/hooks/use-today';
import { buildReport, listReportKinds, REPORT_KINDS } from '@/services/reports/reports';

export function ReportsScreen(): ReactNode {
  const localizer = useLocalizer();
  const { t, formatRange } = localizer;
  const parameters = useLocalSearchParams();
  const kind = REPORT_KINDS.find((candidate) => candidate === parameters.kind) ?? 'sales';
  const kinds = useStoreQuery(listReportKinds).data ?? [];
  const [chosenPeriod, setPeriod] = usePeriodParameter();
  const period = chosenPeriod ?? 'month';
  const range = resolvePeriod(period, useToday());
  const query = useStoreQuery(buildReport, kind, { range, localizer, isSummary: true });
  const openSales = (): void =>
    router.navigate({ pathname: '/sales', params: { period: serializePeriod(period), syncFilter: '' } });

  return (
    <Screen isScrollable footer={usePermission('export') && <ExportBar kind={kind} range={range} />}>
      <IntroCard overline={formatRange(range)} title={t('tabs.reports')}>
        <ChoiceChips
          label={t('tabs.reports')}
          options={kinds.map((value) => ({ value, label: t(`reports.kinds.${value}`) }))}
          value={kind}
          onChange={(value) => router.setParams({ kind: value })}
        />
      </IntroCard>
      <PeriodChips value={period} onChange={setPeriod} />
      <QueryView query={query}>{(report) => <ReportView report={report} />}</QueryView>
      {kind === 'sales' && <Button variant="outlined" label={t('reports.eachSale')} onPress={openSales} />}
    </Screen>
  );
}
