import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/use-action';
import { showMessage } from '@/providers/messages';
import { useStoreSession } from '@/providers/store-provider';
import { deleteDraftLine, restoreDraftLine, type DraftLine } from '@/services/stock/draft-lines';

/** Returns a function that removes a line of a delivery or count and offers Undo. */
export function useLineRemoval(): (removal: { line: DraftLine; name: string }) => void {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const restoration = useAction((line: DraftLine) => restoreDraftLine(context, line));
  return useAction(async ({ line, name }: { line: DraftLine; name: string }) => {
    await deleteDraftLine(context, line);
    showMessage({
      text: t('common.lineRemoved', { name }),
      action: { label: t('common.undo'), onPress: () => restoration.run(line) },
    });
  }).run;
}
