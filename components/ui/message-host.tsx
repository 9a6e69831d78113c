import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Button } from '@/components/ui/button';
import { useCardSurface } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text, useColor } from '@/components/ui/text';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useIsLocked } from '@/hooks/use-account';
import { hideMessage, type Message } from '@/providers/messages';

/** It leaves the back button free and lets taps through, except on its own action. */
function MessageCard({ text, hue = 'green', action }: Message): ReactNode {
  const markColor = useColor(hue);
  if (useIsLocked()) return null;
  return (
    <View style={styles.position}>
      <Row gap="xs" style={[styles.card, useCardSurface()]}>
        <Row role="alert" aria-live="polite" isFlexible style={styles.content}>
          <View style={[styles.mark, { backgroundColor: markColor }]} />
          <Text variant="label">{text}</Text>
        </Row>
        {action && (
          <Button
            variant="plain"
            label={action.label}
            onPress={() => {
              hideMessage();
              action.onPress();
            }}
          />
        )}
      </Row>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }: ToastConfigParams<Message>) => isVisible && <MessageCard {...props} />,
  // The library renders this type, empty, until the first message.
  success: () => null,
};

export function MessageHost(): ReactNode {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 2} swipeable={false} />;
}

const styles = StyleSheet.create({
  position: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingLeft: MIN_TOUCH_SIZE,
    paddingRight: SPACING.sm,
    pointerEvents: 'box-none',
  },
  card: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.tile, pointerEvents: 'box-none' },
  content: { paddingLeft: SPACING.md, paddingVertical: SPACING.xs, pointerEvents: 'none' },
  mark: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
