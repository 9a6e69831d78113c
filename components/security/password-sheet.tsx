import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/form-screen';
import { PasswordField } from '@/components/forms/text-field';
import { Text } from '@/components/ui/text';
import { passwordSchema } from '@/domain/account/protocol';
import { useForm } from '@/hooks/use-form';

type PasswordSheetProps = {
  title: string;
  message: string;
  submitLabel?: string;
  isDestructive?: boolean;
  onSubmit: (password: string) => Promise<void>;
  onClose: () => void;
};

/** Confirms an action with the user's password, and closes once it has succeeded. */
export function PasswordSheet({ message, onSubmit, ...sheet }: PasswordSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { password: '' },
    schema: z.object({ password: passwordSchema }),
    async onSubmit({ password }) {
      await onSubmit(password);
      sheet.onClose();
    },
  });
  return (
    <FormSheet form={form} submitLabel={t('common.continue')} {...sheet}>
      <Text color="secondaryText">{message}</Text>
      <PasswordField
        name="password"
        label={t('security.yourPassword')}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
