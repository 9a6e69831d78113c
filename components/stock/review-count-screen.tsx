import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountDifferences } from '@/components/stock/count-differences';
import { Button } from '@/components/ui/button';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useDraftAccess, useDraftValue } from '@/hooks/use-draft';
import { useStoreQuery } from '@/hooks/use-store-query';
import { showMessage } from '@/providers/messages';
import { useStoreSession } from '@/providers/store-provider';
import { reviewOpenCount, validateCount } from '@/services/stock/counts';

export function ReviewCountScreen(): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const { setDraft } = useDraftAccess('count');
  const category = useDraftValue('count', (draft) => draft?.category ?? null);
  const reviewQuery = useStoreQuery(reviewOpenCount);
  const validation = useAction(async () => {
    await validateCount(context, category);
    setDraft(null);
    showMessage({ text: t('counts.validated') });
    router.dismissTo('/counts');
  });
  return (
    <Screen
      title={t('counts.review')}
      footer={
        <>
          <Text variant="hint" color="secondaryText">
            {t('counts.validateHint')}
          </Text>
          <DoubleTapGuard>
            <Button
              icon="check"
              label={t('counts.validate')}
              isDisabled={reviewQuery.data?.lines.length === 0}
              isBusy={validation.isRunning}
              onPress={validation.run}
            />
          </DoubleTapGuard>
        </>
      }
    >
      <QueryView query={reviewQuery}>
        {(review) => <CountDifferences review={review} overline={t('counts.open')} category={category} />}
      </QueryView>
    </Screen>
  );
}
