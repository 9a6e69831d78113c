import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/hooks/navigation';
import { useAction } from '@/hooks/use-action';
import { useConfirmation } from '@/providers/confirmation-provider';

/** Returns a function that asks for confirmation, runs `deleteRecord` and leaves the screen. */
export function useDeletion(title: string, message: string, deleteRecord: () => Promise<void>): () => void {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const deletion = useAction(async () => {
    await deleteRecord();
    navigateBack();
  });
  return () =>
    askConfirmation({
      title,
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: deletion.run,
    });
}
