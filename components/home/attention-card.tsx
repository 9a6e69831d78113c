import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { shiftDay } from '@/domain/periods';
import { useAction } from '@/hooks/use-action';
import { useLocalizer } from '@/hooks/use-formatter';
import { useIsOwner } from '@/hooks/use-permission';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useToday } from '@/hooks/use-today';
import { describeTill } from '@/lib/format';
import { useConfirmation } from '@/providers/confirmation-provider';
import { useStoreSession } from '@/providers/store-provider';
import { countUndecidedSales } from '@/services/sales/set-aside-sales';
import { listTillsUnsyncedSince, retireTill, type NamedTill } from '@/services/store/tills';

/** A till that synced neither today nor yesterday is listed. */
const SILENT_DAY_COUNT = 2;

function SilentTillRow({ till }: { till: NamedTill }): ReactNode {
  const { t, formatDay } = useLocalizer();
  const { context } = useStoreSession();
  const askConfirmation = useConfirmation();
  const retirement = useAction(() => retireTill(context, till.id));
  const title = t('home.silentTill', { day: formatDay(till.lastSyncedDay, 'd MMM') });
  const confirmation = {
    title,
    message: t('home.silentTillMessage', { till: describeTill(till) }),
    cancelLabel: t('common.close'),
    confirmLabel: t('home.retireTill'),
    onConfirm: retirement.run,
  };
  return (
    <LinkRow
      badge={{ icon: 'cellphone-off', hue: 'yellow' }}
      title={title}
      detail={describeTill(till)}
      onPress={() => askConfirmation(confirmation)}
    />
  );
}

/** Sales that were set aside and tills that have stopped syncing. */
export function AttentionCard(): ReactNode {
  const { t } = useLocalizer();
  const undecidedCount = useStoreQuery(countUndecidedSales).data ?? 0;
  const hasUndecidedSales = useIsOwner() && undecidedCount > 0;
  const silentTills =
    useStoreQuery(listTillsUnsyncedSince, shiftDay(useToday(), -SILENT_DAY_COUNT)).data ?? [];
  if (!hasUndecidedSales && silentTills.length === 0) return null;
  return (
    <Card title={t('home.attention')}>
      {hasUndecidedSales && (
        <LinkRow
          badge={{ icon: 'cart-remove', hue: 'red' }}
          title={t('setAside.count', { count: undecidedCount })}
          detail={t('setAside.hint')}
          onPress={() => router.push('/sales/set-aside')}
        />
      )}
      {silentTills.map((till) => (
        <SilentTillRow key={till.id} till={till} />
      ))}
    </Card>
  );
}
