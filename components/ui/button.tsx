import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text, useColor, type ColorName } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/providers/palette-provider';

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'plain';
  icon?: IconName;
  isDestructive?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares a row's width with its siblings. */
  isFlexible?: boolean;
};

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'filled', icon, isDestructive, isBusy, isDisabled, isFlexible } = props;
  const palette = usePalette();
  const accentName = isDestructive ? 'red' : 'action';
  const contentColorName = variant === 'filled' ? 'onAction' : accentName;
  const surfaces: Record<typeof variant, ViewStyle> = {
    filled: { backgroundColor: useColor(accentName) },
    outlined: { backgroundColor: palette.card, borderColor: palette.fieldOutline, borderWidth: 1 },
    plain: {},
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, surfaces[variant], isFlexible && styles.flexible]}
    >
      {isBusy && <Spinner color={contentColorName} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={contentColorName} size={20} />}
      <Text variant="strong" color={contentColorName} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

export type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: 'plain' | 'tinted' | 'filled';
};

export function IconButton({ icon, label, onPress, color, variant = 'plain' }: IconButtonProps): ReactNode {
  const palette = usePalette();
  const backgroundColor = { plain: undefined, tinted: palette.hues.blue.pill, filled: palette.action }[
    variant
  ];
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.iconButton, { backgroundColor }]}>
      <Icon name={icon} color={variant === 'filled' ? 'onAction' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  flexible: { flexGrow: 1, flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
