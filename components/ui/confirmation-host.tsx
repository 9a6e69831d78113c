import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useIsLocked } from '@/hooks/use-account';
import { ConfirmationProvider, type Confirmation } from '@/providers/confirmation-provider';
import { usePalette } from '@/providers/palette-provider';

function ConfirmationDialog({
  confirmation,
  onClose,
}: {
  confirmation: Confirmation;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { title, message, confirmLabel, cancelLabel, isDestructive, onConfirm } = confirmation;

  function confirmAndClose(): void {
    onClose();
    onConfirm();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.backdrop, { backgroundColor: usePalette().backdrop }]}>
        <Card title={title} style={styles.dialog}>
          <Text color="secondaryText">{message}</Text>
          <Row canWrap>
            <View style={styles.button}>
              <Button variant="outlined" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
            </View>
            <View style={styles.button}>
              <Button label={confirmLabel} isDestructive={isDestructive} onPress={confirmAndClose} />
            </View>
          </Row>
        </Card>
      </View>
    </Modal>
  );
}

export function ConfirmationHost({ children }: { children: ReactNode }): ReactNode {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  // Another member may unlock the app, and must not be able to confirm in this one's name.
  if (useIsLocked() && confirmation) setConfirmation(null);
  return (
    <ConfirmationProvider value={setConfirmation}>
      {children}
      {confirmation && (
        <ConfirmationDialog confirmation={confirmation} onClose={() => setConfirmation(null)} />
      )}
    </ConfirmationProvider>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  dialog: { width: '100%', maxWidth: 420 },
  button: { flexGrow: 1, minWidth: '48%' },
});
