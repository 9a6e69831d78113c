import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangePasswordSheet } from '@/components/security/change-password-sheet';
import { DeleteAccountButton } from '@/components/security/delete-account-button';
import { PasswordSheet } from '@/components/security/password-sheet';
import { RecoveryCodeRow } from '@/components/security/recovery-code-row';
import { SessionsCard } from '@/components/security/sessions-card';
import { UnlockCard } from '@/components/security/unlock-card';
import { Card } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SwitchRow } from '@/components/ui/switch-row';
import type { Account } from '@/domain/account/protocol';
import { useUserContext } from '@/hooks/use-account';
import { useServerAccount } from '@/hooks/use-server-account';
import { callSessionRoute } from '@/services/account/api';

function AccountCards({ account, onChange }: { account: Account; onChange: () => void }): ReactNode {
  const { t } = useTranslation();
  const context = useUserContext();
  const [openSheet, setOpenSheet] = useState<'twoFactor' | 'password' | null>(null);
  const { isTwoFactorEnabled } = account;
  const ownsStore = account.memberships.some((membership) => membership.isOwner);

  function closeSheet(): void {
    setOpenSheet(null);
    onChange();
  }

  async function toggleTwoFactor(password: string): Promise<void> {
    await callSessionRoute(context, '/account/two-factor', { password, isEnabled: !isTwoFactorEnabled });
  }

  return (
    <>
      <Card title={t('security.account')}>
        <SwitchRow
          label={t('security.twoFactor')}
          hint={t(ownsStore ? 'security.twoFactorRequired' : 'security.twoFactorHint')}
          value={isTwoFactorEnabled}
          isDisabled={ownsStore}
          onChange={() => setOpenSheet('twoFactor')}
        />
        <LinkRow
          badge={{ icon: 'form-textbox-password', hue: 'blue' }}
          title={t('security.changePassword')}
          detail={t('security.changePasswordHint')}
          onPress={() => setOpenSheet('password')}
        />
        <RecoveryCodeRow
          hint={t('security.ownRecoveryHint')}
          issueCode={(password) => callSessionRoute(context, '/account/recovery-code', { password })}
        />
      </Card>
      <SessionsCard sessions={account.sessions} onChange={onChange} />
      {!ownsStore && <DeleteAccountButton variant="outlined" />}
      {openSheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {openSheet === 'twoFactor' && (
        <PasswordSheet
          title={t('security.twoFactor')}
          message={t(isTwoFactorEnabled ? 'security.disableTwoFactor' : 'security.twoFactorHint')}
          onSubmit={toggleTwoFactor}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function SecurityScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useServerAccount();
  return (
    <Screen title={t('security.title')} isScrollable>
      <UnlockCard />
      <QueryView query={query}>
        {(account) => <AccountCards account={account} onChange={query.retry} />}
      </QueryView>
    </Screen>
  );
}
