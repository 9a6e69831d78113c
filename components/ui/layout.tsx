import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/layout';

type LayoutProps = ViewProps & {
  gap?: keyof typeof SPACING;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
};

export function Column({ gap, isFlexible, style, ...props }: LayoutProps): ReactNode {
  return <View style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  canWrap,
  style,
  ...props
}: LayoutProps & { canWrap?: boolean }): ReactNode {
  return <Column gap={gap} style={[styles.row, canWrap && styles.wrapping, style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap', alignItems: 'stretch' },
});
