import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Amount, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Hue } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/providers/palette-provider';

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

/** Goes in a wrapping `Row`: a long amount moves its tile to the next line rather than being cut. */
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
  const style = [
    styles.tile,
    width && styles[width],
    isSelected && styles.selected,
    { backgroundColor: colors.tile, borderColor: isSelected ? colors.text : colors.outline },
  ];
  const content = (
    <>
      <Row gap="xs" style={styles.labels}>
        <Text variant="hint" color="secondaryText">
          {label}
        </Text>
        {note ? (
          <Text variant="pill" color={hue}>
            {note}
          </Text>
        ) : null}
      </Row>
      <Amount variant={width === 'full' ? 'display' : 'heading'} color={hue}>
        {value}
      </Amount>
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
  labels: { justifyContent: 'space-between' },
  half: { minWidth: '48%' },
  full: { minWidth: '100%' },
  selected: { borderWidth: 2, paddingHorizontal: 9, paddingVertical: SPACING.sm - 1 },
});
