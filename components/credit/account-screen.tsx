import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CarryOverSheet,
  CreditLimitSheet,
  ReminderSheet,
  RepaymentSheet,
} from '@/components/credit/account-sheets';
import { HistoryNotice } from '@/components/sync/history-notice';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FigureTile } from '@/components/ui/figure-tile';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { RecordScreen } from '@/components/ui/record-screen';
import { Screen } from '@/components/ui/screen';
import { Amount, Text } from '@/components/ui/text';
import { exceedsCreditLimit } from '@/domain/credit';
import { useLocalizer } from '@/hooks/use-formatter';
import { usePermission } from '@/hooks/use-permission';
import { useRecordLink } from '@/hooks/use-record-link';
import { usePagedQuery, useStoreQuery } from '@/hooks/use-store-query';
import { describeBalance } from '@/lib/documents/account-documents';
import { joinLines } from '@/lib/format';
import { listStatement, type StatementEntry } from '@/services/credit/statement';
import { findCustomer, type CustomerDetail } from '@/services/customers/customer-queries';

const SHEETS = {
  repayment: RepaymentSheet,
  carryOver: CarryOverSheet,
  limit: CreditLimitSheet,
  reminder: ReminderSheet,
};

function StatementRow({ entry }: { entry: StatementEntry }): ReactNode {
  const localizer = useLocalizer();
  const { t, formatMoney, formatShortDateTime } = localizer;
  const isCharge = entry.delta > 0;
  const balance = describeBalance(entry.debtAfter, localizer);
  return (
    <ListRow
      badge={isCharge ? { icon: 'notebook', hue: 'orange' } : { icon: 'cash-check', hue: 'green' }}
      title={t(`credit.lines.${entry.kind}`)}
      detail={joinLines([formatShortDateTime(entry.at), entry.label])}
      onPress={useRecordLink({ type: entry.recordType, id: entry.refId })}
    >
      <Amount color={isCharge ? 'text' : 'green'}>{(isCharge ? '+' : '') + formatMoney(entry.delta)}</Amount>
      <Text variant="hint" color="secondaryText">{`${balance.label} ${balance.value}`}</Text>
    </ListRow>
  );
}

function AccountView({ customer }: { customer: CustomerDetail }): ReactNode {
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const canCorrect = usePermission('void_sale');
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];
  const { id, debt, creditLimit } = customer;
  const { label, value } = describeBalance(debt, localizer);
  return (
    <Screen
      title={customer.name}
      footer={
        usePermission('sell') && (
          <Button
            icon="cash-plus"
            label={t('credit.takeRepayment')}
            onPress={() => setSheetName('repayment')}
          />
        )
      }
    >
      <PagedList
        query={usePagedQuery(listStatement, id)}
        renderItem={(entry) => <StatementRow entry={entry} />}
        emptyState={{ icon: 'notebook', text: t('credit.noEntries') }}
        header={
          <>
            <Card>
              <FigureTile
                width="full"
                hue={debt > 0 ? 'orange' : 'green'}
                label={label}
                value={value}
                note={creditLimit === null ? null : t('credit.limitOf', { amount: formatMoney(creditLimit) })}
              />
              {exceedsCreditLimit(customer) && <Notice hue="yellow" text={t('credit.overLimit')} />}
              <Row>
                <Button
                  isFlexible
                  variant="outlined"
                  label={t('credit.statement')}
                  onPress={() => router.push(`/customers/${id}/statement`)}
                />
                {debt > 0 && (
                  <Button
                    isFlexible
                    variant="outlined"
                    label={t('credit.remind')}
                    onPress={() => setSheetName('reminder')}
                  />
                )}
              </Row>
              {canCorrect && (
                <Row>
                  <Button
                    isFlexible
                    variant="outlined"
                    label={t('credit.carryOver')}
                    onPress={() => setSheetName('carryOver')}
                  />
                  <Button
                    isFlexible
                    variant="outlined"
                    label={t('credit.limit')}
                    onPress={() => setSheetName('limit')}
                  />
                </Row>
              )}
            </Card>
            <HistoryNotice />
          </>
        }
      />
      {OpenSheet && <OpenSheet customer={customer} onClose={() => setSheetName(null)} />}
    </Screen>
  );
}

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  return (
    <RecordScreen title={t('credit.account')} query={useStoreQuery(findCustomer, customerId)}>
      {(customer) => <AccountView customer={customer} />}
    </RecordScreen>
  );
}
