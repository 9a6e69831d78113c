import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AccountFrame } from '@/components/account/account-frame';
import { ContactField, useContactSchema } from '@/components/account/contact-field';
import { FormError } from '@/components/forms/form-layout';
import { NewPasswordField, TextField } from '@/components/forms/text-field';
import { OfflineNotice } from '@/components/sync/offline-notice';
import { Button } from '@/components/ui/button';
import { typedCodeSchema } from '@/domain/account/contact';
import { newPasswordSchema } from '@/domain/account/protocol';
import { useForm } from '@/hooks/use-form';
import { useDevice, useDeviceSettings } from '@/providers/device-provider';
import { useLanguage } from '@/providers/language-provider';
import { requestPasswordReset } from '@/services/account/sign-in';

export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const language = useLanguage();
  const form = useForm({
    initialValues: { contact: useDeviceSettings().lastContact, recoveryCode: '', password: '' },
    schema: z.object({
      contact: useContactSchema(),
      recoveryCode: typedCodeSchema,
      password: newPasswordSchema,
    }),
    onSubmit: (request) => requestPasswordReset(device, { ...request, language }),
  });
  return (
    <AccountFrame headline={t('account.newPassword')} sentence={t('account.resetSentence')}>
      <FormikProvider value={form}>
        <OfflineNotice />
        <ContactField />
        <TextField
          name="recoveryCode"
          label={t('account.recoveryCode')}
          hint={t('account.recoveryHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <NewPasswordField name="password" label={t('account.newPassword')} onSubmitEditing={form.submit} />
        <FormError />
        <Button label={t('account.sendCode')} isBusy={form.isSaving} onPress={form.submit} />
        <Button variant="plain" label={t('common.back')} onPress={() => router.dismissTo('/sign-in')} />
      </FormikProvider>
    </AccountFrame>
  );
}
