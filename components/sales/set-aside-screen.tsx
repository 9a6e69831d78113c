import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { Amount, Text } from '@/components/ui/text';
import {
  isSale,
  prepareAcceptedRecord,
  summarizePaidRecord,
  type SetAsideDecision,
} from '@/domain/records/set-aside';
import { useAction } from '@/hooks/use-action';
import { useLocalizer } from '@/hooks/use-formatter';
import { usePagedQuery } from '@/hooks/use-store-query';
import { createFormatter, joinDetails } from '@/lib/format';
import { summarizeLines } from '@/lib/sale-rows';
import { useConfirmation } from '@/providers/confirmation-provider';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { decideRecords, listUndecidedRecords, type UndecidedRecord } from '@/services/sales/set-aside';

function SetAsideRow({ id, record, reason, cashierName }: UndecidedRecord): ReactNode {
  const localizer = useLocalizer();
  const { t, language, formatMoney, formatShortDateTime } = localizer;
  const { context } = useStoreSession();
  const { store } = useWorkspace();
  const askConfirmation = useConfirmation();
  const decision = useAction((value: SetAsideDecision) => decideRecords(context, [id], value));
  const accepted = prepareAcceptedRecord(record, store);
  const { label, total } = summarizePaidRecord(record);
  const dismissal = {
    title: t('setAside.dismissTitle', { name: label }),
    message: t('setAside.dismissMessage'),
    confirmLabel: t('setAside.dismiss'),
    isDestructive: true,
    onConfirm: () => decision.run('dismissed'),
  };
  const footer = (
    <Column gap="sm">
      <Text variant="hint">
        {isSale(record) ? summarizeLines(record.lines, localizer) : t('credit.lines.repayment')}
      </Text>
      <Text variant="hint" color="yellow">
        {t(`errors.refusal.${reason}`)}
      </Text>
      {accepted && accepted !== record && (
        <Text variant="label">
          {t('setAside.recomputed', { total: formatMoney(summarizePaidRecord(accepted).total) })}
        </Text>
      )}
      <Row>
        <Button
          isFlexible
          variant="outlined"
          isDestructive
          label={t('setAside.dismiss')}
          onPress={() => askConfirmation(dismissal)}
        />
        <Button
          isFlexible
          label={t('setAside.accept')}
          isDisabled={!accepted}
          onPress={() => decision.run('accepted')}
        />
      </Row>
    </Column>
  );
  return (
    <ListRow
      badge={{ icon: 'cart-remove', hue: 'yellow' }}
      title={label}
      detail={joinDetails([cashierName, formatShortDateTime(record.createdAt)])}
      footer={footer}
    >
      <Amount>{createFormatter(language, { ...store, currency: record.currency }).formatMoney(total)}</Amount>
    </ListRow>
  );
}

export function SetAsideScreen(): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const { store } = useWorkspace();
  const query = usePagedQuery(listUndecidedRecords, null);
  const unchangedIds = (query.data ?? [])
    .filter(({ record }) => prepareAcceptedRecord(record, store) === record)
    .map(({ id }) => id);
  const acceptance = useAction(() => decideRecords(context, unchangedIds, 'accepted'));
  const footer = unchangedIds.length > 1 && (
    <Button
      label={t('setAside.acceptMany', { total: unchangedIds.length })}
      isBusy={acceptance.isRunning}
      onPress={acceptance.run}
    />
  );
  return (
    <Screen title={t('setAside.title')} footer={footer}>
      <PagedList
        query={query}
        renderItem={(row) => <SetAsideRow {...row} />}
        header={<Notice text={t('setAside.explanation')} />}
        emptyState={{ icon: 'check-circle', hue: 'green', text: t('setAside.empty') }}
      />
    </Screen>
  );
}
