import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '@/components/ui/filter-chip';
import { useStoreQuery } from '@/hooks/use-store-query';
import { listMembers } from '@/services/store/members';

type MemberFilterProps = { label: string; value: string | null; onChange: (userId: string | null) => void };

export function MemberFilter(props: MemberFilterProps): ReactNode {
  const { t } = useTranslation();
  const members = useStoreQuery(listMembers).data ?? [];
  const options = members.map((member) => ({ value: member.userId, label: member.displayName }));
  return <FilterChip anyLabel={t('common.everyone')} options={options} {...props} />;
}
