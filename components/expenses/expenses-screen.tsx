import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PeriodChips } from '@/components/periods/period-chips';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Ranking } from '@/components/ui/ranking';
import { Screen } from '@/components/ui/screen';
import { Amount } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import { sumValues } from '@/domain/money';
import { resolvePeriod, type DayRange } from '@/domain/periods';
import { useLocalizer } from '@/hooks/use-formatter';
import { usePeriodParameter } from '@/hooks/use-period-parameter';
import { usePermission } from '@/hooks/use-permission';
import { usePagedQuery, useStoreQuery } from '@/hooks/use-store-query';
import { useToday } from '@/hooks/use-today';
import { joinDetails } from '@/lib/format';
import { listCategoryTotals, listExpenses } from '@/services/expenses/expenses';

function CategoryTotals({ range }: { range: DayRange }): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const totals = useStoreQuery(listCategoryTotals, range).data ?? [];
  if (totals.length === 0) return null;
  return (
    <Card>
      <ValueRow
        label={t('sales.total')}
        value={formatMoney(sumValues(totals.map((total) => total.amount)))}
        variant="title"
        color="orange"
      />
      <Ranking
        hue="orange"
        items={totals.map(({ category, amount }) => ({
          label: category,
          value: amount,
          valueText: formatMoney(amount),
        }))}
      />
    </Card>
  );
}

export function ExpensesScreen(): ReactNode {
  const { t, formatDay, formatMoney } = useLocalizer();
  const canManage = usePermission('manage_expenses');
  const [chosenPeriod, setPeriod] = usePeriodParameter();
  const period = chosenPeriod ?? 'month';
  const range = resolvePeriod(period, useToday());
  return (
    <Screen
      title={t('figures.expenses')}
      footer={
        canManage && (
          <Button icon="plus" label={t('expenses.new')} onPress={() => router.push('/expenses/create')} />
        )
      }
    >
      <PagedList
        query={usePagedQuery(listExpenses, range)}
        emptyState={{ icon: 'wallet', hue: 'orange', text: t('expenses.empty') }}
        header={
          <>
            <PeriodChips value={period} onChange={setPeriod} />
            <CategoryTotals range={range} />
          </>
        }
        renderItem={({ id, category, date, note, amount }) => (
          <ListRow
            badge={{ name: category, hue: 'orange' }}
            title={category}
            detail={joinDetails([formatDay(date), note])}
            onPress={canManage ? () => router.push(`/expenses/${id}`) : undefined}
          >
            <Amount>{formatMoney(amount)}</Amount>
          </ListRow>
        )}
      />
    </Screen>
  );
}
