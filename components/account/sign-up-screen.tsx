import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountFrame, OfflineNotice } from '@/components/account/account-frame';
import { ContactField } from '@/components/account/contact-field';
import { FormError } from '@/components/forms/form-layout';
import { PasswordField, TextField } from '@/components/forms/text-field';
import { Button } from '@/components/ui/button';
import { signUpRequestSchema } from '@/domain/account/protocol';
import { LIMITS } from '@/domain/limits';
import { useForm } from '@/hooks/use-form';
import { useDevice } from '@/providers/device-provider';
import { useLanguage } from '@/providers/language-provider';
import { requestSignUp } from '@/services/account/sign-in';

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const language = useLanguage();
  const form = useForm({
    initialValues: { displayName: '', contact: '', password: '' },
    schema: signUpRequestSchema,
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
        <PasswordField
          name="password"
          label={t('account.password')}
          hint={t('validation.tooShort', { minimum: LIMITS.minPasswordLength })}
          autoComplete="new-password"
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
