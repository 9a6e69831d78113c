import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveryList } from '@/components/purchasing/delivery-list';
import { IntroCard } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { RecordActions } from '@/components/ui/record-actions';
import { RecordScreen } from '@/components/ui/record-screen';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/text';
import type { Supplier } from '@/domain/records/supplier';
import { usePermission } from '@/hooks/use-permission';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useStoreSession } from '@/providers/store-provider';
import { deleteSupplier, findSupplier, updateSupplier } from '@/services/purchasing/suppliers';

function SupplierView({ supplier }: { supplier: Supplier }): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const actions = (
    <RecordActions
      record={supplier}
      editHref={`/suppliers/${supplier.id}/edit`}
      deletionMessage={t('suppliers.deleteMessage')}
      onDelete={() => deleteSupplier(context, supplier.id)}
      onRestore={() => updateSupplier(context, supplier.id, { archived: false })}
    />
  );
  return (
    <Screen title={t('suppliers.supplier')} footer={usePermission('receive_delivery') && actions}>
      <DeliveryList
        supplierId={supplier.id}
        header={
          <>
            <IntroCard
              overline={supplier.contact ?? t('suppliers.noContact')}
              title={supplier.name}
              subtitle={supplier.note}
              pill={supplier.archived && <Pill hue="slate" label={t('common.archived')} />}
            />
            <SectionTitle text={t('deliveries.title')} />
          </>
        }
      />
    </Screen>
  );
}

export function SupplierDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { supplierId } = useLocalSearchParams<{ supplierId: string }>();
  return (
    <RecordScreen title={t('suppliers.supplier')} query={useStoreQuery(findSupplier, supplierId)}>
      {(supplier) => <SupplierView supplier={supplier} />}
    </RecordScreen>
  );
}
