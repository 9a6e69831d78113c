import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AccountFrame } from '@/components/account/account-frame';
import { ContactField, useContactSchema } from '@/components/account/contact-field';
import { DeviceNotices } from '@/components/account/device-notices';
import { ServerAddressButton } from '@/components/account/server-address-button';
import { FormError } from '@/components/forms/form-layout';
import { PasswordField } from '@/components/forms/text-field';
import { OfflineNotice } from '@/components/sync/offline-notice';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { passwordSchema } from '@/domain/account/protocol';
import { useForm } from '@/hooks/use-form';
import { useSettingsUpdate } from '@/hooks/use-settings-update';
import { useDevice, useDeviceSettings } from '@/providers/device-provider';
import { useLanguage } from '@/providers/language-provider';
import { requestSignIn } from '@/services/account/sign-in';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const language = useLanguage();
  const { lastContact, accounts } = useDeviceSettings();
  const updateSettings = useSettingsUpdate();
  const knownUserId = accounts.at(-1)?.user.id;
  const form = useForm({
    initialValues: { contact: lastContact, password: '' },
    schema: z.object({ contact: useContactSchema(), password: passwordSchema }),
    onSubmit: (request) => requestSignIn(device, { ...request, language }),
    offlineText: t('account.connectOnce'),
  });

  return (
    <AccountFrame headline={t('account.signInHeadline')} sentence={t('account.signInSentence')}>
      <FormikProvider value={form}>
        <DeviceNotices />
        {!form.status && <OfflineNotice text={t('account.connectOnce')} />}
        <ContactField />
        <PasswordField
          name="password"
          label={t('account.password')}

          onSubmitEditing={form.submit}
        />
        <FormError />
        <Button label={t('account.signIn')} isBusy={form.isSaving} onPress={form.submit} />
        <Button
          variant="outlined"
          label={t('account.createAccount')}
          onPress={() => router.navigate('/sign-up')}
        />
        <Column>
          <Button variant="plain" label={t('account.haveInvitation')} onPress={() => router.push('/join')} />
          <Button
            variant="plain"
            label={t('account.forgotPassword')}
            onPress={() => router.push('/reset-password')}
          />
          {knownUserId ? (
            <Button
              variant="plain"
              icon="account-switch"
              label={t('account.backToMembers')}
              onPress={() =>
                updateSettings({ activeUserId: knownUserId, unlockMethod: null, signInNotice: null })
              }
            />
          ) : (
            <ServerAddressButton />
          )}
        </Column>
      </FormikProvider>
    </AccountFrame>
  );
}
