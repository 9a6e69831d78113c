import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoveryCodeSheet } from '@/components/account/recovery-code';
import { PasswordSheet } from '@/components/security/password-sheet';
import { LinkRow } from '@/components/ui/list-row';

type RecoveryCodeRowProps = {
  hint: string;
  issueCode: (password: string) => Promise<{ recoveryCode: string }>;
};

export function RecoveryCodeRow({ hint, issueCode }: RecoveryCodeRowProps): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const [code, setCode] = useState<string | null>(null);
  return (
    <>
      <LinkRow
        badge={{ icon: 'lifebuoy', hue: 'orange' }}
        title={t('security.newRecoveryCode')}
        detail={hint}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <PasswordSheet
          title={t('security.newRecoveryCode')}
          message={t('security.newRecoveryCodeMessage')}
          onSubmit={async (password) => setCode((await issueCode(password)).recoveryCode)}
          onClose={() => setIsAsking(false)}
        />
      )}
      {code !== null && !isAsking && <RecoveryCodeSheet code={code} onClose={() => setCode(null)} />}
    </>
  );
}
