import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Amount, Text, useColor } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Hue } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/providers/palette-provider';

export type RankingItem = {
  label: string;
  value: number;
  valueText: string;
  detail?: string;
  onPress?: () => void;
};

/** Names and amounts, each over a thin bar whose length is its share of the largest. */
export function Ranking({ items, hue }: { items: RankingItem[]; hue: Hue }): ReactNode {
  const palette = usePalette();
  const barColor = useColor(hue === 'blue' ? 'action' : hue);
  const largestValue = Math.max(1, ...items.map((item) => item.value));
  return (
    <View>
      {items.map(({ label, value, valueText, detail, onPress }, index) => {
        const content = (
          <>
            <Row style={styles.labels}>
              <Text variant="label" numberOfLines={2}>
                {label}
              </Text>
              <Amount color={hue}>{valueText}</Amount>
            </Row>
            <View style={[styles.track, { backgroundColor: palette.inset }]}>
              <View
                style={[
                  styles.track,
                  { width: `${(100 * Math.max(0, value)) / largestValue}%`, backgroundColor: barColor },
                ]}
              />
            </View>
            {detail ? (
              <Text variant="hint" color="secondaryText">
                {detail}
              </Text>
            ) : null}
          </>
        );
        return onPress ? (
          <Touchable key={index} onPress={onPress} style={styles.item}>
            {content}
          </Touchable>
        ) : (
          <View key={index} style={styles.item}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  labels: { justifyContent: 'space-between' },
  track: { height: 6, borderRadius: RADIUS.pill },
});
