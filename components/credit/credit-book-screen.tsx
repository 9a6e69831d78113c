import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryNotice } from '@/components/sync/history-notice';
import { Card } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/chips';
import { EmptyState } from '@/components/ui/empty-state';
import { FigureTile } from '@/components/ui/figure-tile';
import { SearchInput } from '@/components/ui/input';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { VirtualList } from '@/components/ui/paged-list';
import { RecordScreen } from '@/components/ui/record-screen';
import { Screen } from '@/components/ui/screen';
import { Amount } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import type { Hue } from '@/constants/colors';
import { DEBT_AGE_BAND_NAMES, getDebtAgeBand, type DebtAgeBand } from '@/domain/credit';
import { foldText } from '@/domain/text';
import { useLocalizer } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { getCreditBook, type CreditBook, type Debtor } from '@/services/credit/debtors';

const AGE_HUES: Record<DebtAgeBand, Hue> = { week: 'green', month: 'blue', quarter: 'yellow', older: 'red' };
const ORDERS = ['debt', 'ageDays'] as const;

function DebtorRow({ debtor }: { debtor: Debtor }): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const { id, name, ageDays } = debtor;
  return (
    <ListRow
      badge={{ name, hue: AGE_HUES[getDebtAgeBand(ageDays)] }}
      title={name}
      detail={ageDays > 0 ? t('credit.age', { count: ageDays }) : t('credit.sinceToday')}
      onPress={() => router.push(`/customers/${id}/account`)}
    >
      <Amount>{formatMoney(debtor.debt)}</Amount>
    </ListRow>
  );
}

function CreditBookView({ book }: { book: CreditBook }): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const [order, setOrder] = useState<(typeof ORDERS)[number]>('debt');
  const [search, setSearch] = useState('');
  const debtors = book.debtors
    .filter(({ name }) => search === '' || foldText(name).includes(foldText(search)))
    .sort((left, right) => right[order] - left[order]);
  return (
    <Screen title={t('credit.title')}>
      <VirtualList
        items={debtors}
        getKey={({ id }) => id}
        renderItem={(debtor) => <DebtorRow debtor={debtor} />}
        placeholder={
          <EmptyState
            icon="notebook"
            hue="green"
            text={t(search === '' ? 'credit.empty' : 'customers.noMatch')}
            action={{ label: t('customers.title'), onPress: () => router.push('/customers') }}
          />
        }
        header={
          <>
            <Card>
              <Row canWrap>
                <FigureTile
                  width="full"
                  hue="orange"
                  label={t('credit.totalOwed')}
                  value={formatMoney(book.total)}
                />
                {DEBT_AGE_BAND_NAMES.filter((band) => book.totalsByAge[band] > 0).map((band) => (
                  <FigureTile
                    key={band}
                    width="half"
                    hue={AGE_HUES[band]}
                    label={t(`credit.ageBands.${band}`)}
                    value={formatMoney(book.totalsByAge[band])}
                  />
                ))}
              </Row>
              {book.heldTotal > 0 && (
                <ValueRow label={t('credit.heldTotal')} value={formatMoney(book.heldTotal)} />
              )}
            </Card>
            <HistoryNotice />
            {book.debtors.length > 1 && (
              <Column gap="xs">
                <SearchInput label={t('common.name')} value={search} onChange={setSearch} />
                <ChoiceChips
                  label={t('credit.order')}
                  options={ORDERS.map((value) => ({ value, label: t(`credit.orders.${value}`) }))}
                  value={order}
                  onChange={setOrder}
                />
              </Column>
            )}
          </>
        }
      />
    </Screen>
  );
}

export function CreditBookScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t('credit.title')} query={useStoreQuery(getCreditBook)}>
      {(book) => <CreditBookView book={book} />}
    </RecordScreen>
  );
}
