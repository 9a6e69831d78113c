import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AccountFrame } from '@/components/account/account-frame';
import { FormError } from '@/components/forms/form-layout';
import { NewPasswordField, PasswordField, TextField } from '@/components/forms/text-field';
import { OfflineNotice } from '@/components/sync/offline-notice';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { typedCodeSchema } from '@/domain/account/contact';
import { newPasswordSchema, passwordSchema, type ResponseBody } from '@/domain/account/protocol';
import { formatPhone } from '@/domain/phone';
import { useStartHref } from '@/hooks/navigation';
import { useForm } from '@/hooks/use-form';
import { useDevice } from '@/providers/device-provider';
import { useLanguage } from '@/providers/language-provider';
import { callPublicRoute } from '@/services/account/api';
import { acceptInvitation } from '@/services/account/sign-in';

type OpenInvitation = ResponseBody<'/invitations/preview'> & { code: string };

function CodeStep({ onFound }: { onFound: (invitation: OpenInvitation) => void }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const startHref = useStartHref();
  const form = useForm({
    initialValues: { code: '' },
    schema: z.object({ code: typedCodeSchema }),
    onSubmit: async ({ code }) =>
      onFound({ code, ...(await callPublicRoute(device, '/invitations/preview', { code })) }),
  });
  return (
    <AccountFrame headline={t('account.joinHeadline')} sentence={t('account.joinSentence')}>
      <FormikProvider value={form}>
        <OfflineNotice />
        <TextField
          name="code"
          label={t('account.invitationCode')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus
          onSubmitEditing={form.submit}
        />
        <FormError />
        <Button label={t('common.continue')} isBusy={form.isSaving} onPress={form.submit} />
        <Button variant="plain" label={t('common.back')} onPress={() => router.dismissTo(startHref)} />
      </FormikProvider>
    </AccountFrame>
  );
}

function PasswordStep({ invitation, onBack }: { invitation: OpenInvitation; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const language = useLanguage();
  const { code, storeName, displayName, hasAccount } = invitation;
  const contact = formatPhone(invitation.contact);
  const form = useForm({
    initialValues: { password: '' },
    schema: z.object({ password: hasAccount ? passwordSchema : newPasswordSchema }),
    onSubmit: ({ password }) => acceptInvitation(device, { code, password, language }),
  });
  const Field = hasAccount ? PasswordField : NewPasswordField;
  return (
    <AccountFrame
      headline={t('account.joinHeadline')}
      sentence={t('account.invitedSentence', { displayName, storeName })}
    >
      <FormikProvider value={form}>
        <Notice text={t(hasAccount ? 'account.joinWithAccount' : 'account.joinAsNew', { contact })} />
        <Field name="password" label={t('account.password')} autoFocus onSubmitEditing={form.submit} />
        <FormError />
        <Button label={t('account.join')} isBusy={form.isSaving} onPress={form.submit} />
        <Button variant="plain" label={t('common.back')} onPress={onBack} />
      </FormikProvider>
    </AccountFrame>
  );
}

export function JoinScreen(): ReactNode {
  const [invitation, setInvitation] = useState<OpenInvitation | null>(null);
  return invitation ? (
    <PasswordStep invitation={invitation} onBack={() => setInvitation(null)} />
  ) : (
    <CodeStep onFound={setInvitation} />
  );
}
