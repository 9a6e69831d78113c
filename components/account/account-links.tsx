import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountButton } from '@/components/security/delete-account-button';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { useUserContext } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useAccount } from '@/providers/account-provider';
import { pushAndSignOut } from '@/services/account/sign-out';

/** What a signed-in user can do while no store is open. */
export function AccountLinks(): ReactNode {
  const { t } = useTranslation();
  const context = useUserContext();
  const signingOut = useAction(() => pushAndSignOut(context));
  return (
    <Column>
      <Button variant="plain" label={t('account.haveInvitation')} onPress={() => router.push('/join')} />
      <Button
        variant="plain"
        label={t('account.signOut')}
        isBusy={signingOut.isRunning}
        onPress={signingOut.run}
      />
      {useAccount().stores.length === 0 && <DeleteAccountButton variant="plain" />}
    </Column>
  );
}
