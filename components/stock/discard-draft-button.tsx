import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { navigateBack } from '@/hooks/navigation';
import { useAction } from '@/hooks/use-action';
import { useDraftAccess } from '@/hooks/use-draft';
import { useConfirmation } from '@/providers/confirmation-provider';
import { useStoreSession } from '@/providers/store-provider';
import { discardLineDraft, type LineDraftName } from '@/services/stock/draft-lines';

export function DiscardDraftButton({ draftName }: { draftName: LineDraftName }): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const { setDraft } = useDraftAccess(draftName);
  const askConfirmation = useConfirmation();
  const discarding = useAction(async () => {
    await discardLineDraft(context, draftName);
    setDraft(null);
    navigateBack();
  });

  function confirmDiscard(): void {
    askConfirmation({
      title: t('stock.discardTitle'),
      message: t('stock.discardMessage'),
      confirmLabel: t('sync.discard'),
      isDestructive: true,
      onConfirm: discarding.run,
    });
  }

  return <Button isFlexible variant="outlined" label={t('sync.discard')} onPress={confirmDiscard} />;
}
