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
import { newPasswordSchema } from '@/domain/account/protocol';
import { nameSchema } from '@/domain/schemas';
import { useForm } from '@/hooks/use-form';
import { textCodec } from '@/lib/form-schemas';
import { useDevice } from '@/providers/device-provider';
import { useLanguage } from '@/providers/language-provider';
import { requestSignUp } from '@/services/account/sign-in';

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const language = useLanguage();
  const form = useForm({
    initialValues: { displayName: '', contact: '', password: '' },
    schema: z.object({
      displayName: textCodec.parseWith(nameSchema),
      contact: useContactSchema(),
      password: newPasswordSchema,
    }),
    onSubmit: (request) => requestSignUp(device, { ...request, language }),
  });

  return (
    <AccountFrame headline={t('account.signUpHeadline')} sentence={t('account.signUpSentence')}>
      <FormikProvider value={form}>
        <OfflineNotice />
        <TextField
          name="displayName"
          label={t('account.displayName')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <ContactField />
        <NewPasswordField
          name="password"
          label={t('account.password')}

          onSubmitEditing={form.submit}
        />
        <FormError />
        <Button label={t('account.sendCode')} isBusy={form.isSaving} onPress={form.submit} />
        <Button
          variant="plain"
          label={t('account.haveAccount')}
          onPress={() => router.dismissTo('/sign-in')}
        />
      </FormikProvider>
    </AccountFrame>
  );
}
