import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/chips';

type ArchiveChipsProps = {
  counts: { activeCount: number; archivedCount: number } | undefined;
  isArchived: boolean;
  onChange: (isArchived: boolean) => void;
};

/** Switches a list to its archived records. Hidden while there are none. */
export function ArchiveChips({ counts, isArchived, onChange }: ArchiveChipsProps): ReactNode {
  const { t } = useTranslation();
  if (!counts || (counts.archivedCount === 0 && !isArchived)) return null;
  const options = [
    { value: false, label: t('common.activeCount', { total: counts.activeCount }) },
    { value: true, label: t('common.archivedCount', { total: counts.archivedCount }) },
  ];
  return (
    <ChoiceChips label={t('common.archived')} options={options} value={isArchived} onChange={onChange} />
  );
}
