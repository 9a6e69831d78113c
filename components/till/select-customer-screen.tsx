import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerList } from '@/components/customers/customer-list';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { useCustomerAttachment } from '@/hooks/use-cart';
import { usePermission } from '@/hooks/use-permission';

function openCustomerForm(search = ''): void {
  router.push({ pathname: '/customers/create', params: { search, addTo: 'cart' } });
}

export function SelectCustomerScreen(): ReactNode {
  const { t } = useTranslation();
  const canCreate = usePermission('manage_customers');
  const attachToCart = useCustomerAttachment();
  return (
    <Screen
      title={t('till.attachCustomer')}
      footer={
        <Row>
          <Button
            isFlexible
            variant="outlined"
            label={t('till.noCustomer')}
            onPress={() => attachToCart(null)}
          />
          {canCreate && <Button isFlexible label={t('customers.new')} onPress={openCustomerForm} />}
        </Row>
      }
    >
      <CustomerList onSelect={attachToCart} onCreate={openCustomerForm} />
    </Screen>
  );
}
