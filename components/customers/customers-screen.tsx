import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerList } from '@/components/customers/customer-list';
import { ArchiveChips } from '@/components/ui/archive-chips';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { usePermission } from '@/hooks/use-permission';
import { useStoreQuery } from '@/hooks/use-store-query';
import { countCustomers } from '@/services/customers/customer-queries';

function openCustomerForm(search = ''): void {
  router.push({ pathname: '/customers/create', params: { search } });
}

export function CustomersScreen(): ReactNode {
  const { t } = useTranslation();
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
        header={<ArchiveChips counts={counts} isArchived={isArchived} onChange={setIsArchived} />}
        isArchived={isArchived}
        onSelect={(customer) => router.push(`/customers/${customer.id}`)}
        onCreate={openCustomerForm}
      />
    </Screen>
  );
}
