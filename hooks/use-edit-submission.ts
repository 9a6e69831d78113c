import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pickChangedFields } from '@/domain/sync/field-merge';
import { navigateBack } from '@/hooks/navigation';
import { showMessage } from '@/providers/messages';
import { useStoreSession } from '@/providers/store-provider';
import type { StoreContext } from '@/services/context';

/**
 * Returns a submit handler that saves only the fields that differ from `record` as the form first showed it,
 * so that edits pulled in the meantime stand.
 */
export function useEditSubmission<Fields extends object>(
  record: NoInfer<Fields> & { id: string },
  updateRecord: (context: StoreContext, id: string, changes: Partial<Fields>) => Promise<void>,
): (fields: Partial<Fields>) => Promise<void> {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const [original] = useState(record);
  return async (fields) => {
    await updateRecord(context, original.id, pickChangedFields<Fields>(original, fields));
    showMessage({ text: t('common.saved') });
    navigateBack();
  };
}
