import { FormikProvider } from 'formik';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormError } from '@/components/forms/form-layout';
import { PasswordField, PinField } from '@/components/forms/text-field';
import { Button } from '@/components/ui/button';
import { passwordSchema } from '@/domain/account/protocol';
import { useForm } from '@/hooks/use-form';
import { useDevice } from '@/providers/device-provider';
import { unlockWithPassword, unlockWithPin } from '@/services/account/lock';
import { PIN_DIGIT_COUNT, PIN_PATTERN } from '@/services/account/unlock-secrets';

export function PasswordUnlockForm({
  userId,
  submitLabel,
}: {
  userId: string;
  submitLabel: string;
}): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const form = useForm({
    initialValues: { password: '' },
    schema: z.object({ password: passwordSchema }),
    onSubmit: ({ password }) => unlockWithPassword(device, userId, password),
  });
  return (
    <FormikProvider value={form}>
      <PasswordField name="password" label={t('account.password')} autoFocus onSubmitEditing={form.submit} />
      <FormError />
      <Button label={submitLabel} isBusy={form.isSaving} onPress={form.submit} />
    </FormikProvider>
  );
}

/** Submits by itself at the last digit. */
export function PinUnlockForm({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const form = useForm({
    initialValues: { pin: '' },
    schema: z.object({ pin: z.string().regex(PIN_PATTERN, t('account.codeLength')) }),
    onSubmit: ({ pin }) => unlockWithPin(device, userId, pin),
  });
  const { pin } = form.values;
  const submitPin = useEffectEvent(form.submit);
  useEffect(() => {
    if (pin.length === PIN_DIGIT_COUNT) submitPin();
  }, [pin]);
  return (
    <FormikProvider value={form}>
      <PinField name="pin" label={t('lock.pin')} autoFocus onSubmitEditing={form.submit} />
      <FormError />
      <Button label={t('lock.unlock')} isBusy={form.isSaving} onPress={form.submit} />
    </FormikProvider>
  );
}
