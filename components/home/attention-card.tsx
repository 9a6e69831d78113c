import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { shiftDay } from '@/domain/periods';
import type { RefundExcess } from '@/domain/records/refund-excess';
import { useAction } from '@/hooks/use-action';
import { useLocalizer } from '@/hooks/use-formatter';
import { useIsOwner } from '@/hooks/use-permission';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useToday } from '@/hooks/use-today';
import { describeTill, joinDetails } from '@/lib/format';
import { useConfirmation } from '@/providers/confirmation-provider';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { listUnreviewedExcesses, markExcessReviewed } from '@/services/sales/returns';
import { countUndecidedRecords } from '@/services/sales/set-aside';
import { listMembers } from '@/services/store/members';
import { dismissRestoreNotice } from '@/services/store/store-settings';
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

function ExcessRow({ excess }: { excess: RefundExcess }): ReactNode {
  const { t, formatMoney, formatDateTime } = useLocalizer();
  const { context } = useStoreSession();
  const askConfirmation = useConfirmation();
  const review = useAction(() => markExcessReviewed(context, excess.id));
  const name = useStoreQuery(listMembers).data?.find((member) => member.id === excess.createdBy)?.displayName;
  const title = t('returns.excess', { amount: formatMoney(excess.total) });
  const confirmation = {
    title,
    message: t('returns.excessMessage', {
      number: excess.number,
      name,
      time: formatDateTime(excess.createdAt),
    }),
    cancelLabel: t('common.close'),
    confirmLabel: t('returns.markReviewed'),
    onConfirm: review.run,
  };
  return (
    <LinkRow
      badge={{ icon: 'cash-refund', hue: 'red' }}
      title={title}
      detail={joinDetails([excess.number, name])}
      onPress={() => askConfirmation(confirmation)}
    />
  );
}

function RestoreRow(): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const askConfirmation = useConfirmation();
  const dismissal = useAction(async () => {
    await dismissRestoreNotice(context);
    router.push('/team');
  });
  const confirmation = {
    title: t('home.restored'),
    message: t('home.restoredMessage'),
    cancelLabel: t('common.close'),
    confirmLabel: t('home.checkTeam'),
    onConfirm: dismissal.run,
  };
  return (
    <LinkRow
      badge={{ icon: 'backup-restore', hue: 'red' }}
      title={t('home.restored')}
      detail={t('home.checkTeam')}
      onPress={() => askConfirmation(confirmation)}
    />
  );
}

export function AttentionCard(): ReactNode {
  const { t } = useLocalizer();
  const undecidedCount = useStoreQuery(countUndecidedRecords).data ?? 0;
  const unreviewedExcesses = useStoreQuery(listUnreviewedExcesses).data ?? [];
  const isOwner = useIsOwner();
  const hasUndecidedSales = isOwner && undecidedCount > 0;
  const excesses = isOwner ? unreviewedExcesses : [];
  const silentTills =
    useStoreQuery(listTillsUnsyncedSince, shiftDay(useToday(), -SILENT_DAY_COUNT)).data ?? [];
  const wasRestored = useWorkspace().store.wasRestored && isOwner;
  if (!wasRestored && !hasUndecidedSales && excesses.length + silentTills.length === 0) return null;
  return (
    <Card title={t('home.attention')}>
      {wasRestored && <RestoreRow />}
      {hasUndecidedSales && (
        <LinkRow
          badge={{ icon: 'cart-remove', hue: 'red' }}
          title={t('setAside.count', { count: undecidedCount })}
          detail={t('setAside.hint')}
          onPress={() => router.push('/sales/set-aside')}
        />
      )}
      {excesses.map((excess) => (
        <ExcessRow key={excess.id} excess={excess} />
      ))}
      {silentTills.map((till) => (
        <SilentTillRow key={till.id} till={till} />
      ))}
    </Card>
  );
}
