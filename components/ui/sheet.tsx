import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { MessageHost } from '@/components/ui/message-host';
import { screenStyles } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useIsLocked } from '@/hooks/use-account';
import { usePalette } from '@/providers/palette-provider';

export type SheetProps = {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** For children that scroll themselves. The sheet takes this height if the window allows. */
  contentHeight?: number;
  children: ReactNode;
};

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, footer, contentHeight, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={!useIsLocked()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: palette.backdrop, paddingTop: insets.top }]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.dismissArea} />
        <View
          style={[
            screenStyles.readableWidth,
            styles.sheet,
            { backgroundColor: palette.card, paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.header}>
            <Column isFlexible style={styles.title}>
              <Text variant="heading" role="heading" numberOfLines={2}>
                {title}
              </Text>
            </Column>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {contentHeight === undefined ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.sizedContent, { height: contentHeight }]}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      {/* A native modal covers the root's messages. */}
      <MessageHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  dismissArea: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE + SPACING.sm, outlineWidth: 0 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.xs },
  title: { paddingVertical: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  sizedContent: { flexShrink: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
