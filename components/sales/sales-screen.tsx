import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodFilter } from '@/components/periods/period-filter';
import { SaleRow } from '@/components/sales/sale-row';
import { SalesHeader, type SalesCounter } from '@/components/sales/sales-header';
import { HistoryNotice } from '@/components/sync/history-notice';
import { UnsyncedList } from '@/components/sync/unsynced-list';
import { MemberFilter } from '@/components/team/member-filter';
import { ChipScroller } from '@/components/ui/chips';
import { FilterChip } from '@/components/ui/filter-chip';
import { SearchInput } from '@/components/ui/input';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { resolvePeriod } from '@/domain/periods';
import { usePeriodParameter } from '@/hooks/use-period-parameter';
import { usePagedQuery } from '@/hooks/use-store-query';
import { useToday } from '@/hooks/use-today';
import { listSales } from '@/services/sales/sale-queries';

export function SalesScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const syncFilter = useLocalSearchParams<{ syncFilter?: string }>().syncFilter || null;
  const [period, setPeriod] = usePeriodParameter();
  const [search, setSearch] = useState('');
  const [cashierId, setCashierId] = useState<string | null>(null);
  const range = period && resolvePeriod(period, today);
  const query = usePagedQuery(listSales, { search, range, cashierId, isSyncedOnly: syncFilter === 'synced' });

  const periodCounter = period === 'today' ? period : null;
  const selectedCounter = syncFilter === 'unsynced' ? syncFilter : periodCounter;

  function toggleCounter(counter: SalesCounter): void {
    const next = counter === selectedCounter ? null : counter;
    router.setParams({ period: next === 'today' ? next : '', syncFilter: next === 'unsynced' ? next : '' });
  }

  const header = <SalesHeader selectedCounter={selectedCounter} onToggleCounter={toggleCounter} />;
  const syncChip = (
    <FilterChip
      label={t('sync.state')}
      anyLabel={t('sales.allSales')}
      options={[
        { value: 'unsynced', label: t('sync.notSynced') },
        { value: 'synced', label: t('sync.states.synced') },
      ]}
      value={syncFilter}
      onChange={(value) => router.setParams({ syncFilter: value ?? '' })}
    />
  );

  if (syncFilter === 'unsynced') {
    return (
      <Screen>
        <UnsyncedList
          header={
            <>
              {header}
              <ChipScroller>{syncChip}</ChipScroller>
            </>
          }
        />
      </Screen>
    );
  }
  const isFiltered = Boolean(search || period || cashierId || syncFilter);
  return (
    <Screen>
      <PagedList
        query={query}
        renderItem={(sale) => <SaleRow sale={sale} />}
        emptyState={
          isFiltered
            ? { icon: 'magnify', text: t('sales.noMatch') }
            : { icon: 'cart', text: t('home.noSales') }
        }
        header={
          <>
            {header}
            <SearchInput label={t('sales.search')} value={search} onChange={setSearch} />
            <ChipScroller>
              <PeriodFilter value={period} onChange={setPeriod} />
              <MemberFilter label={t('sales.cashier')} value={cashierId} onChange={setCashierId} />
              {syncChip}
            </ChipScroller>
            <HistoryNotice />
          </>
        }
      />
    </Screen>
  );
}
