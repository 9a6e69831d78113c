import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountFrame } from '@/components/account/account-frame';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Spinner } from '@/components/ui/spinner';
import { useAction } from '@/hooks/use-action';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { useStoreSession } from '@/providers/store-provider';
import { pushAndSignOut } from '@/services/account/sign-out';

export function FirstSyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { context, syncLoop } = useStoreSession();
  const { problem, isSyncing } = useSyncStatus();
  const signingOut = useAction(() => pushAndSignOut(context));
  return (
    <AccountFrame headline={t('account.firstSyncHeadline')} sentence={t('account.firstSyncSentence')}>
      {problem ? (
        <>
          <Notice
            hue="yellow"
            text={problem === 'offline' ? t('account.needsNetwork') : t(`sync.problems.${problem}`)}
          />
          <Button label={t('common.retry')} isBusy={isSyncing} onPress={() => void syncLoop.syncNow()} />
          <Button variant="plain" label={t('account.signOut')} onPress={signingOut.run} />
        </>
      ) : (
        <Spinner size="large" />
      )}
    </AccountFrame>
  );
}
