import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordUnlockForm } from '@/components/lock/unlock-forms';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/providers/account-provider';
import { useDeviceSettings } from '@/providers/device-provider';

/** Asks for the password first if the app was unlocked by a PIN, which colleagues can see being typed. */
export function PasswordGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  if (useDeviceSettings().unlockMethod !== 'pin') return children;
  return (
    <Screen title={t('lock.confirmTitle')} isScrollable>
      <Card>
        <Text color="secondaryText">{t('lock.confirmSentence')}</Text>
        <PasswordUnlockForm userId={user.id} submitLabel={t('common.continue')} />
      </Card>
    </Screen>
  );
}
