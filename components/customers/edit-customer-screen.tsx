import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerForm } from '@/components/customers/customer-form';
import { RecordScreen } from '@/components/ui/record-screen';
import { useEditSubmission } from '@/hooks/use-edit-submission';
import { useStoreQuery } from '@/hooks/use-store-query';
import { updateCustomer } from '@/services/customers/customer-commands';
import { findCustomer, type CustomerDetail } from '@/services/customers/customer-queries';

function CustomerEditor({ customer }: { customer: CustomerDetail }): ReactNode {
  return (
    <CustomerForm
      customerId={customer.id}
      initial={customer}
      onSubmit={useEditSubmission(customer, updateCustomer)}
    />
  );
}

export function EditCustomerScreen(): ReactNode {
  const { t } = useTranslation();
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  return (
    <RecordScreen title={t('customers.edit')} query={useStoreQuery(findCustomer, customerId)}>
      {(customer) => <CustomerEditor customer={customer} />}
    </RecordScreen>
  );
}
