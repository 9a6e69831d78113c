import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/chips';
import { useStoreQuery } from '@/hooks/use-store-query';
import { listValuesInUse } from '@/services/products/product-queries';

type CategoryChipsProps = { value: string | null; onChange: (category: string | null) => void };

export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactNode {
  const { t } = useTranslation();
  const categories = useStoreQuery(listValuesInUse, 'category').data ?? [];
  if (categories.length === 0) return null;
  const options = [
    { value: null, label: t('common.all') },
    ...categories.map((name) => ({ value: name, label: name })),
  ];
  return (
    <ChoiceChips
      layout="scroll"
      label={t('products.category')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
