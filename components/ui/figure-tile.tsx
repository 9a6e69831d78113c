import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Amount, Text, useFittingVariant } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Hue } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/providers/palette-provider';

/** The digits that fit in half a card on a small phone. */
const HEADING_DIGIT_COUNT = 10;

type FigureTileProps = {
  label: string;
  value: string;
  hue: Hue;
  note?: string | null;
  /** `half` makes rows of two. Otherwise a row holds as many as fit. */
  width?: 'half' | 'full';
  onPress?: () => void;
  /** Makes the tile one of a group of filters. */
  isSelected?: boolean;
};

/** Goes in a wrapping `Row`: a long amount shrinks, then moves its tile to the next line, and is never cut. */
export function FigureTile({
  label,
  value,
  hue,
  note,
  width,
  onPress,
  isSelected,
}: FigureTileProps): ReactNode {
  const colors = usePalette().hues[hue];
  const variant = useFittingVariant(value, HEADING_DIGIT_COUNT);
  const style = [
    styles.tile,
    width && styles[width],
    width === 'half' && variant !== 'pill' && styles.evenHalf,
    isSelected && styles.selected,
    { backgroundColor: colors.tile, borderColor: isSelected ? colors.text : colors.outline },
  ];
  const noteText = note ? (
    <Text variant="pill" color={hue}>
      {note}
    </Text>
  ) : null;
  const content = (
    <>
      <Row gap="xs" style={styles.line}>
        <Text variant="hint" color="secondaryText">
          {label}
        </Text>
        {width === 'full' && noteText}
      </Row>
      <Row gap="xs" style={styles.line}>
        <Amount variant={width === 'full' ? 'display' : variant} color={hue}>
          {value}
        </Amount>
        {width !== 'full' && noteText}
      </Row>
    </>
  );
  const accessibleName = `${label} ${value}`;
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={accessibleName} style={style}>
        {content}
      </View>
    );
  }
  const role = isSelected === undefined ? 'button' : 'radio';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibleName}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
  },
  line: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  half: { minWidth: '48%' },
  evenHalf: { flexBasis: '48%' },
  full: { minWidth: '100%' },
  selected: { borderWidth: 2, paddingHorizontal: 9, paddingVertical: SPACING.sm - 1 },
});
