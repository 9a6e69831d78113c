import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/form-screen';
import { PinField } from '@/components/forms/text-field';
import { Card } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAction } from '@/hooks/use-action';
import { useBiometricPrompt } from '@/hooks/use-biometric-prompt';
import { useForm } from '@/hooks/use-form';
import { useAccount } from '@/providers/account-provider';
import { useCapabilities } from '@/providers/capabilities-provider';
import { useDevice, useDeviceSettings } from '@/providers/device-provider';
import { QUERY_KEYS } from '@/providers/query-client';
import { enableBiometrics, setPin } from '@/services/account/lock';
import { PIN_PATTERN } from '@/services/account/unlock-secrets';
import { updateDeviceSettings } from '@/services/device-settings';

function PinSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { user } = useAccount();
  const form = useForm({
    initialValues: { pin: '', repeatedPin: '' },
    schema: (values) =>
      z.object({
        pin: z.string().regex(PIN_PATTERN, t('account.codeLength')),
        repeatedPin: z.literal(values.pin, t('security.pinsDiffer')),
      }),
    async onSubmit({ pin }) {
      await setPin(device, user.id, pin);
      onClose();
    },
  });
  return (
    <FormSheet title={t('security.choosePin')} form={form} onClose={onClose}>
      <PinField name="pin" label={t('security.newPin')} autoFocus />
      <PinField name="repeatedPin" label={t('security.repeatPin')} onSubmitEditing={form.submit} />
    </FormSheet>
  );
}

function BiometricsSwitch(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { user } = useAccount();
  const { biometrics } = useCapabilities();
  const prompt = useBiometricPrompt();
  const isEnabled = useDeviceSettings().biometricEnrollment?.userId === user.id;
  const isAvailable = useQuery({
    queryKey: QUERY_KEYS.biometrics,
    queryFn: biometrics.isAvailable,
    gcTime: 0,
  }).data;
  const toggle = useAction((shouldEnable: boolean) =>
    shouldEnable
      ? enableBiometrics(device, user, biometrics, prompt)
      : updateDeviceSettings(device, { biometricEnrollment: null }),
  );
  return (
    <SwitchRow
      label={t('security.biometrics')}
      hint={t(isAvailable === false ? 'security.biometricsUnavailable' : 'security.biometricsHint')}
      value={isEnabled}
      isDisabled={!isAvailable && !isEnabled}
      onChange={toggle.run}
    />
  );
}

export function UnlockCard(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { user, hasPin } = useAccount();
  const [isChoosingPin, setIsChoosingPin] = useState(false);
  const pinRemoval = useAction(() => setPin(device, user.id, null));
  return (
    <Card title={t('security.thisPhone')}>
      <BiometricsSwitch />
      <SwitchRow
        label={t('lock.pin')}
        hint={t('security.pinHint')}
        value={hasPin}
        onChange={(shouldEnable) => (shouldEnable ? setIsChoosingPin(true) : pinRemoval.run())}
      />
      {isChoosingPin && <PinSheet onClose={() => setIsChoosingPin(false)} />}
    </Card>
  );
}
