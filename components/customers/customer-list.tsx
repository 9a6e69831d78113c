import { useState, type ReactNode } from 'react';

import { SearchInput } from '@/components/ui/input';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Pill } from '@/components/ui/pill';
import { formatPhone } from '@/domain/phone';
import { useLocalizer } from '@/hooks/use-formatter';
import { usePermission } from '@/hooks/use-permission';
import { usePagedQuery } from '@/hooks/use-store-query';
import { listCustomers, type CustomerDetail } from '@/services/customers/customer-queries';

type CustomerListProps = {
  header?: ReactNode;
  isArchived?: boolean;
  onSelect: (customer: CustomerDetail) => void;
  /** Receives the search text, to start the form with. */
  onCreate: (search: string) => void;
};

export function CustomerList({ header, isArchived, onSelect, onCreate }: CustomerListProps): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const canCreate = usePermission('manage_customers');
  const [search, setSearch] = useState('');
  return (
    <PagedList
      query={usePagedQuery(listCustomers, { search, isArchived })}
      header={
        <>
          {header}
          <SearchInput label={t('customers.search')} value={search} onChange={setSearch} />
        </>
      }
      emptyState={{
        icon: 'account-group',
        hue: 'violet',
        text: search === '' && !isArchived ? t('customers.empty') : t('customers.noMatch'),
        action: canCreate && { label: t('customers.add'), onPress: () => onCreate(search) },
      }}
      renderItem={(customer) => (
        <ListRow
          badge={{ name: customer.name, hue: 'violet' }}
          title={customer.name}
          detail={customer.phone && formatPhone(customer.phone)}
          onPress={() => onSelect(customer)}
        >
          <Pill
            hue={customer.points < 0 ? 'red' : 'violet'}
            label={t('customers.pointCount', { count: customer.points })}
          />
          {customer.debt > 0 && (
            <Pill hue="orange" label={`${t('credit.owes')} ${formatMoney(customer.debt)}`} />
          )}
        </ListRow>
      )}
    />
  );
}
