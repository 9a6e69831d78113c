import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordSheet } from '@/components/security/password-sheet';
import { Button, type ButtonProps } from '@/components/ui/button';
import { useUserContext } from '@/hooks/use-account';
import { deleteAccount } from '@/services/account/account';

export function DeleteAccountButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  const { t } = useTranslation();
  const context = useUserContext();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        isDestructive
        label={t('security.deleteAccount')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PasswordSheet
          title={t('security.deleteAccount')}
          message={t('security.deleteAccountMessage')}
          submitLabel={t('common.delete')}
          isDestructive
          onSubmit={(password) => deleteAccount(context, password)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
