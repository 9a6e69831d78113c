import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchiveChips } from '@/components/ui/archive-chips';
import { Button } from '@/components/ui/button';
import { SearchInput } from '@/components/ui/input';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { useSupplierAttachment } from '@/hooks/use-delivery-header';
import { usePagedQuery, useStoreQuery } from '@/hooks/use-store-query';
import { countSuppliers, listSuppliers } from '@/services/purchasing/suppliers';

type SupplierListProps = { title: string; addTo?: 'delivery'; onSelect: (supplierId: string) => void };

function SupplierList({ title, addTo, onSelect }: SupplierListProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [isArchived, setIsArchived] = useState(false);
  const counts = useStoreQuery(countSuppliers).data;
  const openForm = (): void =>
    router.push({ pathname: '/suppliers/create', params: { name: search, addTo } });
  return (
    <Screen title={title} footer={<Button icon="plus" label={t('suppliers.new')} onPress={openForm} />}>
      <PagedList
        query={usePagedQuery(listSuppliers, { search, isArchived })}
        header={
          <>
            {!addTo && <ArchiveChips counts={counts} isArchived={isArchived} onChange={setIsArchived} />}
            <SearchInput label={t('customers.search')} value={search} onChange={setSearch} />
          </>
        }
        emptyState={{
          icon: 'store',
          hue: 'violet',
          text: search === '' && !isArchived ? t('suppliers.empty') : t('suppliers.noMatch'),
        }}
        renderItem={({ id, name, contact }) => (
          <ListRow
            badge={{ name, hue: 'violet' }}
            title={name}
            detail={contact}
            onPress={() => onSelect(id)}
          />
        )}
      />
    </Screen>
  );
}

export function SuppliersScreen(): ReactNode {
  const { t } = useTranslation();
  return <SupplierList title={t('suppliers.title')} onSelect={(id) => router.push(`/suppliers/${id}`)} />;
}

export function SelectSupplierScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SupplierList
      title={t('deliveries.chooseSupplier')}
      addTo="delivery"
      onSelect={useSupplierAttachment()}
    />
  );
}
