import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerForm } from '@/components/customers/customer-form';
import { isPhoneLike } from '@/domain/phone';
import type { CustomerFields } from '@/domain/records/customer';
import { navigateBack } from '@/hooks/navigation';
import { useCustomerAttachment } from '@/hooks/use-cart';
import { showMessage } from '@/providers/messages';
import { useStoreSession } from '@/providers/store-provider';
import { createCustomer } from '@/services/customers/customer-commands';

export function CreateCustomerScreen(): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const attachToCart = useCustomerAttachment();
  const { search = '', addTo } = useLocalSearchParams<{ search?: string; addTo?: 'cart' }>();

  async function saveCustomer(fields: CustomerFields): Promise<void> {
    const id = await createCustomer(context, fields);
    showMessage({ text: t('customers.saved') });
    if (addTo === 'cart') attachToCart({ id, name: fields.name });
    else navigateBack();
  }

  return (
    <CustomerForm
      customerId={null}
      initial={isPhoneLike(search) ? { phone: search } : { name: search }}
      onSubmit={saveCustomer}
    />
  );
}
