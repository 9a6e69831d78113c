import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountFrame, OfflineNotice } from '@/components/account/account-frame';
import { ContactField } from '@/components/account/contact-field';
import { FormError } from '@/components/forms/form-layout';
import { PasswordField } from '@/components/forms/text-field';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { loginRequestSchema } from '@/domain/account/protocol';
import { useForm } from '@/hooks/use-form';
import { useDevice, useDeviceSettings } from '@/providers/device-provider';
import { useLanguage } from '@/providers/language-provider';
import { QUERY_KEYS } from '@/providers/query-client';
import { requestSignIn } from '@/services/account/sign-in';
import { countUnsyncedOnDevice } from '@/services/account/sign-out';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const language = useLanguage();
  const { lastContact, signInNotice } = useDeviceSettings();
  const { data: unsyncedCount = 0 } = useQuery({
    queryKey: QUERY_KEYS.unsyncedOnDevice,
    queryFn: () => countUnsyncedOnDevice(device),
    gcTime: 0,
  });
  const form = useForm({
    initialValues: { contact: lastContact, password: '' },
    schema: loginRequestSchema,
    onSubmit: (request) => requestSignIn(device, { ...request, language }),
    offlineText: t('account.connectOnce'),
  });

  return (
    <AccountFrame headline={t('account.signInHeadline')} sentence={t('account.signInSentence')}>
      <FormikProvider value={form}>
        {signInNotice && <Notice hue="yellow" text={t(`account.notices.${signInNotice}`)} />}
        {unsyncedCount > 0 && <Notice text={t('account.unsyncedOnDevice', { count: unsyncedCount })} />}
        {!form.status && <OfflineNotice text={t('account.connectOnce')} />}
        <ContactField />
        <PasswordField
          name="password"
          label={t('account.password')}
          autoComplete="current-password"
          onSubmitEditing={form.submit}
        />
        <FormError />
        <Button label={t('account.signIn')} isBusy={form.isSaving} onPress={form.submit} />
        <Button
          variant="outlined"
          label={t('account.createAccount')}
          onPress={() => router.navigate('/sign-up')}
        />
      </FormikProvider>
    </AccountFrame>
  );
}
