import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountFrame } from '@/components/account/account-frame';
import { PasswordUnlockForm, PinUnlockForm } from '@/components/lock/unlock-forms';
import { Button } from '@/components/ui/button';
import { ChoiceChips } from '@/components/ui/chips';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { useAction } from '@/hooks/use-action';
import { useBiometricPrompt } from '@/hooks/use-biometric-prompt';
import { useSettingsUpdate } from '@/hooks/use-settings-update';
import { useAccount } from '@/providers/account-provider';
import { useCapabilities } from '@/providers/capabilities-provider';
import { useDevice, useDeviceSettings } from '@/providers/device-provider';
import { unlockWithBiometrics } from '@/services/account/lock';
import type { DeviceAccount, UnlockMethod } from '@/services/device-settings';

function BiometricUnlock({ onFailure }: { onFailure: () => void }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { biometrics } = useCapabilities();
  const prompt = useBiometricPrompt();
  const attempt = useAction(async () => {
    if (!(await unlockWithBiometrics(device, biometrics, prompt))) onFailure();
  });
  const showPrompt = useEffectEvent(attempt.run);
  useEffect(() => showPrompt(), []);
  return <EmptyState icon="fingerprint" text={t('lock.touchSensor')} isCompact />;
}

function UnlockOptions({ account }: { account: DeviceAccount }): ReactNode {
  const { t } = useTranslation();
  const userId = account.user.id;
  const methods: UnlockMethod[] = ['password'];
  if (account.hasPin) methods.unshift('pin');
  if (useDeviceSettings().biometricEnrollment?.userId === userId) methods.unshift('biometrics');
  const [method, setMethod] = useState(methods[0]);
  return (
    <>
      {method === 'biometrics' && <BiometricUnlock onFailure={() => setMethod('password')} />}
      {method === 'pin' && <PinUnlockForm userId={userId} />}
      {method === 'password' && <PasswordUnlockForm userId={userId} submitLabel={t('lock.unlock')} />}
      {methods
        .filter((other) => other !== method)
        .map((other) => (
          <Button
            key={other}
            variant="outlined"
            label={t(`lock.methods.${other}`)}
            onPress={() => setMethod(other)}
          />
        ))}
    </>
  );
}

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { accounts } = useDeviceSettings();
  const updateSettings = useSettingsUpdate();
  const activeAccount = useAccount();
  const [userId, setUserId] = useState(activeAccount.user.id);
  const account = accounts.find(({ user }) => user.id === userId) ?? activeAccount;
  const options = accounts.map(({ user }) => ({ value: user.id, label: user.displayName }));
  return (
    <AccountFrame
      headline={t('lock.headline')}
      sentence={t('lock.sentence', { name: account.user.displayName })}
    >
      {accounts.length > 1 && (
        <ChoiceChips label={t('lock.whoIsHere')} options={options} value={userId} onChange={setUserId} />
      )}
      <UnlockOptions key={account.user.id} account={account} />
      <Column>
        <Button
          variant="plain"
          label={t('lock.signInInstead')}
          onPress={() => updateSettings({ activeUserId: null, lastContact: '' })}
        />
      </Column>
    </AccountFrame>
  );
}
