import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/forms/text-field';
import { useStoreQuery } from '@/hooks/use-store-query';
import { listExpenseCategories } from '@/services/expenses/expenses';

export function ExpenseCategoryField(): ReactNode {
  const { t } = useTranslation();
  const categoriesInUse = useStoreQuery(listExpenseCategories).data ?? [];
  const categories = [
    ...new Set([...t('expenses.usualCategories', { returnObjects: true }), ...categoriesInUse]),
  ];
  return <TextField name="category" label={t('products.category')} isRequired suggestions={categories} />;
}
