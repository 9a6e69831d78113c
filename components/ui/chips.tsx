import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type DimensionValue } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/providers/palette-provider';

export type Option<Value> = { value: Value; label: string };

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Marks a chip that opens a list instead of being a choice itself. */
  trailingIcon?: IconName;
  isFlexible?: boolean;
  minWidth?: DimensionValue;
};

export function Chip({
  label,
  isSelected,
  onPress,
  trailingIcon,
  isFlexible,
  minWidth,
}: ChipProps): ReactNode {
  const palette = usePalette();
  const color = isSelected ? 'onAction' : 'text';
  const surface = isSelected
    ? { backgroundColor: palette.action, borderColor: palette.action }
    : { backgroundColor: palette.inset, borderColor: palette.outline };
  return (
    <Touchable
      role={trailingIcon ? 'button' : 'radio'}
      aria-checked={trailingIcon ? undefined : isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.target, isFlexible && styles.flexible, minWidth !== undefined && { minWidth }]}
    >
      <View style={[styles.chip, isFlexible && styles.flexibleChip, surface]}>
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={18} />}
      </View>
    </Touchable>
  );
}

export function ChipScroller({ children, label }: { children: ReactNode; label?: string }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role={label ? 'radiogroup' : undefined} aria-label={label} style={styles.row}>
        {children}
      </View>
    </ScrollView>
  );
}

type ChoiceChipsProps<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** `fill` stretches the chips over the row and wraps them. */
  layout?: 'scroll' | 'fill';
  /** Caps a row of `fill`, so that no chip is left alone on the last one. */
  maxPerRow?: number;
};

export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'fill',
  maxPerRow,
}: ChoiceChipsProps<Value>): ReactNode {
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      isSelected={option.value === value}
      isFlexible={layout === 'fill'}
      minWidth={maxPerRow && `${100 / (maxPerRow + 1)}%`}
      onPress={() => onChange(option.value)}
    />
  ));
  if (layout === 'scroll') return <ChipScroller label={label}>{chips}</ChipScroller>;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, styles.wrapping]}>
      {chips}
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: 6 },
  wrapping: { flexWrap: 'wrap' },
  target: { justifyContent: 'center', maxWidth: 280 },
  flexible: { flexGrow: 1, maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 40,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  flexibleChip: { paddingHorizontal: 6 },
});
