import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SaleRow } from '@/components/sales/sale-row';
import { HistoryNotice } from '@/components/sync/history-notice';
import { Card, IntroCard } from '@/components/ui/card';
import { FigureTile } from '@/components/ui/figure-tile';
import { Row } from '@/components/ui/layout';
import { LinkRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { Pill } from '@/components/ui/pill';
import { RecordActions } from '@/components/ui/record-actions';
import { RecordScreen } from '@/components/ui/record-screen';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/text';
import { formatPhone } from '@/domain/phone';
import { useLocalizer } from '@/hooks/use-formatter';
import { usePermission } from '@/hooks/use-permission';
import { usePagedQuery, useStoreQuery } from '@/hooks/use-store-query';
import { describeBalance } from '@/lib/documents/account-documents';
import { useStoreSession } from '@/providers/store-provider';
import { deleteCustomer, setCustomerArchived } from '@/services/customers/customer-commands';
import { findCustomer, type CustomerDetail } from '@/services/customers/customer-queries';
import { listSales } from '@/services/sales/sale-queries';

function CustomerView({ customer }: { customer: CustomerDetail }): ReactNode {
  const localizer = useLocalizer();
  const { t, formatMoney, formatInteger } = localizer;
  const balance = describeBalance(customer.debt, localizer);
  const { context } = useStoreSession();
  const canEdit = usePermission('manage_customers');
  const canDelete = usePermission('void_sale');
  const hasNegativePoints = customer.points < 0;

  const actions = (
    <RecordActions
      record={customer}
      editHref={canEdit ? `/customers/${customer.id}/edit` : null}
      canDelete={canDelete}
      deletionMessage={t('customers.deleteMessage')}
      onDelete={() => deleteCustomer(context, customer.id)}
      onRestore={() => setCustomerArchived(context, customer.id, false)}
    />
  );
  return (
    <Screen title={t('customers.customer')} footer={(canEdit || canDelete) && actions}>
      <PagedList
        query={usePagedQuery(listSales, { customerId: customer.id })}
        renderItem={(sale) => <SaleRow sale={sale} />}
        emptyState={{ icon: 'cart', hue: 'violet', text: t('customers.noPurchases') }}
        header={
          <>
            <IntroCard
              overline={customer.phone ? formatPhone(customer.phone) : t('customers.noPhone')}
              title={customer.name}
              subtitle={customer.note}
              pill={customer.archived && <Pill hue="slate" label={t('common.archived')} />}
            >
              <Row canWrap>
                <FigureTile
                  width="half"
                  hue={hasNegativePoints ? 'red' : 'violet'}
                  label={t('customers.points')}
                  value={formatInteger(customer.points)}
                />
                <FigureTile
                  width="half"
                  hue="blue"
                  label={t('customers.totalSpent')}
                  value={formatMoney(customer.totalSpent)}
                />
              </Row>
            </IntroCard>
            {hasNegativePoints && <Notice hue="red" text={t('customers.negativePoints')} />}
            <Card>
              <LinkRow
                badge={{ icon: 'notebook', hue: customer.debt > 0 ? 'orange' : 'green' }}
                title={t('credit.account')}
                detail={`${balance.label} ${balance.value}`}
                onPress={() => router.push(`/customers/${customer.id}/account`)}
              />
            </Card>
            <HistoryNotice />
            <SectionTitle text={t('customers.purchases')} />
          </>
        }
      />
    </Screen>
  );
}

export function CustomerDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  return (
    <RecordScreen title={t('customers.customer')} query={useStoreQuery(findCustomer, customerId)}>
      {(customer) => <CustomerView customer={customer} />}
    </RecordScreen>
  );
}
