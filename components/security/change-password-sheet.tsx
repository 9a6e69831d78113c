import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/form-screen';
import { NewPasswordField, PasswordField } from '@/components/forms/text-field';
import { SESSION_ROUTES } from '@/domain/account/protocol';
import { useUserContext } from '@/hooks/use-account';
import { useForm } from '@/hooks/use-form';
import { showMessage } from '@/providers/messages';
import { changePassword } from '@/services/account/account';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const context = useUserContext();
  const form = useForm({
    initialValues: { password: '', newPassword: '' },
    schema: SESSION_ROUTES['/account/password'].body,
    async onSubmit(request) {
      await changePassword(context, request);
      onClose();
      showMessage({ text: t('security.passwordChanged') });
    },
  });
  return (
    <FormSheet title={t('security.changePassword')} form={form} onClose={onClose}>
      <PasswordField name="password" label={t('security.currentPassword')} autoFocus />
      <NewPasswordField name="newPassword" label={t('account.newPassword')} onSubmitEditing={form.submit} />
    </FormSheet>
  );
}
