import type { ReactNode } from 'react';

import { ActionTile } from '@/components/ui/action-tile';
import { IntroCard } from '@/components/ui/card';
import { FigureTile } from '@/components/ui/figure-tile';
import { Row } from '@/components/ui/layout';
import { useLocalizer } from '@/hooks/use-formatter';
import { usePermission } from '@/hooks/use-permission';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useToday } from '@/hooks/use-today';
import { useWorkspace } from '@/providers/store-provider';
import { countSalesOnDay } from '@/services/reports/figures';
import { countUnsyncedChanges } from '@/services/sync/outbox';

export type SalesCounter = 'today' | 'unsynced';

type SalesHeaderProps = {
  selectedCounter: SalesCounter | null;
  onToggleCounter: (counter: SalesCounter) => void;
};

export function SalesHeader({ selectedCounter, onToggleCounter }: SalesHeaderProps): ReactNode {
  const { t, formatInteger } = useLocalizer();
  const canSell = usePermission('sell');
  const canManageExpenses = usePermission('manage_expenses');
  const todayCount = useStoreQuery(countSalesOnDay, useToday()).data;
  const unsynced = useStoreQuery(countUnsyncedChanges).data;
  return (
    <>
      <IntroCard overline={useWorkspace().store.name} title={t('tabs.sales')}>
        <Row canWrap role="radiogroup">
          <FigureTile
            width="half"
            hue="blue"
            label={t('periods.today')}
            value={todayCount === undefined ? '…' : formatInteger(todayCount)}
            isSelected={selectedCounter === 'today'}
            onPress={() => onToggleCounter('today')}
          />
          <FigureTile
            width="half"
            hue={unsynced?.errorCount ? 'red' : 'yellow'}
            label={t('sync.notSynced')}
            value={unsynced ? formatInteger(unsynced.pendingCount + unsynced.errorCount) : '…'}
            isSelected={selectedCounter === 'unsynced'}
            onPress={() => onToggleCounter('unsynced')}
          />
        </Row>
      </IntroCard>
      <Row canWrap>
        {canSell && <ActionTile hue="blue" icon="cart-plus" label={t('till.title')} href="/sales/create" />}
        <ActionTile hue="violet" icon="account-group" label={t('customers.title')} href="/customers" />
        {canManageExpenses && (
          <ActionTile hue="orange" icon="wallet" label={t('figures.expenses')} href="/expenses" />
        )}
      </Row>
    </>
  );
}
