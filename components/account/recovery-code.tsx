import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccountFrame } from '@/components/account/account-frame';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useUserContext } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { usePalette } from '@/providers/palette-provider';
import { updateAccount } from '@/services/device-settings';

function RecoveryCode({ code, onDone }: { code: string; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={[styles.code, { backgroundColor: usePalette().inset }]}>
        <Text variant="heading" isCentered selectable>
          {code}
        </Text>
      </View>
      <Notice hue="yellow" icon="pencil" text={t('account.recoveryAdvice')} />
      <Button label={t('account.recoverySaved')} onPress={onDone} />
    </>
  );
}

export function RecoveryCodeScreen({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const context = useUserContext();
  const confirmation = useAction(() => updateAccount(context, context.userId, { unsavedRecoveryCode: null }));
  return (
    <AccountFrame headline={t('account.recoveryCode')} sentence={t('account.recoverySentence')}>
      <RecoveryCode code={code} onDone={confirmation.run} />
    </AccountFrame>
  );
}

export function RecoveryCodeSheet({ code, onClose }: { code: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('account.recoveryCode')} onClose={onClose}>
      <RecoveryCode code={code} onDone={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ code: { borderRadius: RADIUS.control, paddingVertical: SPACING.lg } });
