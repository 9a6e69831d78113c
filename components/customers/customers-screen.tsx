import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { CustomerList } from '@/components/customers/customer-list';
import { ArchiveChips } from '@/components/ui/archive-chips';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { useLocalizer } from '@/hooks/use-formatter';
import { usePermission } from '@/hooks/use-permission';
import { useStoreQuery } from '@/hooks/use-store-query';
import { findTotalDebt } from '@/services/credit/debtors';
import { countCustomers } from '@/services/customers/customer-queries';

function openCustomerForm(search = ''): void {
  router.push({ pathname: '/customers/create', params: { search } });
}

export function CustomersScreen(): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const totalDebt = useStoreQuery(findTotalDebt).data;
  const canCreate = usePermission('manage_customers');
  const counts = useStoreQuery(countCustomers).data;
  const [isArchived, setIsArchived] = useState(false);
  return (
    <Screen
      title={t('customers.title')}
      footer={
        canCreate && <Button icon="account-plus" label={t('customers.new')} onPress={openCustomerForm} />
      }
    >
      <CustomerList
        header={
          <>
            {typeof totalDebt === 'number' && (
              <Card>
                <LinkRow
                  badge={{ icon: 'notebook', hue: 'orange' }}
                  title={t('credit.title')}
                  detail={formatMoney(totalDebt)}
                  onPress={() => router.push('/credit')}
                />
              </Card>
            )}
            <ArchiveChips counts={counts} isArchived={isArchived} onChange={setIsArchived} />
          </>
        }
        isArchived={isArchived}
        onSelect={(customer) => router.push(`/customers/${customer.id}`)}
        onCreate={openCustomerForm}
      />
    </Screen>
  );
}
