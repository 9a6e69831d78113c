import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CashMovementSheet, CloseShiftSheet, OpenShiftSheet } from '@/components/cash/cash-sheets';
import type { BadgeProps } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card, IntroCard } from '@/components/ui/card';
import { LinkRow, ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Pill } from '@/components/ui/pill';
import { Screen } from '@/components/ui/screen';
import { Amount } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import { getSignedAmount } from '@/domain/records/cash-up';
import { useLocalizer } from '@/hooks/use-formatter';
import { usePermission } from '@/hooks/use-permission';
import { usePagedQuery, useStoreQuery } from '@/hooks/use-store-query';
import { describeCashDifference } from '@/lib/documents/cash-up-document';
import { joinDetails } from '@/lib/format';
import {
  findOpenShift,
  listCashUps,
  type CashMovement,
  type NamedCashUp,
  type ShiftSummary,
} from '@/services/cash/cash-up';

const MOVEMENT_BADGES: Record<CashMovement['kind'], BadgeProps> = {
  cash_in: { icon: 'cash-plus', hue: 'green' },
  cash_out: { icon: 'cash-minus', hue: 'red' },
  expense: { icon: 'wallet', hue: 'orange' },
};

function OpenShiftCard({ shift }: { shift: ShiftSummary }): ReactNode {
  const { t, formatMoney, formatShortDateTime } = useLocalizer();
  const [openKind, setOpenKind] = useState<CashMovement['kind'] | null>(null);
  const kinds: CashMovement['kind'][] = usePermission('manage_expenses')
    ? ['cash_in', 'cash_out', 'expense']
    : ['cash_in'];
  return (
    <>
      <IntroCard
        overline={shift.openedByName}
        title={t('cash.isOpen')}
        subtitle={t('cash.openedAt', { time: formatShortDateTime(shift.openedAt) })}
      >
        {shift.entries.map((entry) => (
          <ValueRow
            key={entry.id}
            label={joinDetails([t(`cash.sources.${entry.kind}`), entry.note])}
            value={formatMoney(getSignedAmount(entry))}
          />
        ))}
      </IntroCard>
      <Card>
        {kinds.map((kind) => (
          <LinkRow
            key={kind}
            badge={MOVEMENT_BADGES[kind]}
            title={t(`cash.actions.${kind}`)}
            onPress={() => setOpenKind(kind)}
          />
        ))}
      </Card>
      {openKind && <CashMovementSheet kind={openKind} onClose={() => setOpenKind(null)} />}
    </>
  );
}

function CashUpRow({ cashUp }: { cashUp: NamedCashUp }): ReactNode {
  const localizer = useLocalizer();
  const { label, value, hue } = describeCashDifference(cashUp, localizer);
  return (
    <ListRow
      badge={{ icon: 'cash-register', hue }}
      title={localizer.formatShortDateTime(cashUp.createdAt)}
      detail={joinDetails([cashUp.authorName, cashUp.receiptPrefix])}
      onPress={() => router.push(`/cash-ups/${cashUp.id}`)}
    >
      <Amount>{localizer.formatMoney(cashUp.counted)}</Amount>
      <Pill hue={hue} label={`${label} ${value}`} />
    </ListRow>
  );
}

export function CashUpsScreen(): ReactNode {
  const { t } = useTranslation();
  const canSell = usePermission('sell');
  const shift = useStoreQuery(findOpenShift).data;
  const [openSheet, setOpenSheet] = useState<'open' | 'close' | null>(null);
  const action = shift ? 'close' : 'open';
  return (
    <Screen
      title={t('cash.title')}
      footer={
        canSell &&
        shift !== undefined && (
          <Button icon="cash-register" label={t(`cash.${action}`)} onPress={() => setOpenSheet(action)} />
        )
      }
    >
      <PagedList
        query={usePagedQuery(listCashUps, null)}
        renderItem={(cashUp) => <CashUpRow cashUp={cashUp} />}
        emptyState={{ icon: 'cash-register', text: t(shift ? 'cash.closeHint' : 'cash.empty') }}
        header={canSell && shift ? <OpenShiftCard shift={shift} /> : null}
      />
      {openSheet === 'open' && <OpenShiftSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'close' && <CloseShiftSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
