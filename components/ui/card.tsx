import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/providers/palette-provider';

type CardProps = { title?: string; accessory?: ReactNode; children: ReactNode; style?: StyleProp<ViewStyle> };

export function useCardSurface(): ViewStyle {
  const palette = usePalette();
  return { backgroundColor: palette.card, borderColor: palette.outline, borderWidth: 1 };
}

export function Card({ title, accessory, children, style }: CardProps): ReactNode {
  return (
    <View style={[styles.card, useCardSurface(), style]}>
      {title !== undefined && (
        <Row>
          <Column isFlexible>
            <Text variant="heading" role="heading">
              {title}
            </Text>
          </Column>
          <View style={styles.accessory}>{accessory}</View>
        </Row>
      )}
      {children}
    </View>
  );
}

type IntroCardProps = {
  overline: string;
  title: string;
  subtitle?: string | null;
  pill?: ReactNode;
  children?: ReactNode;
};

export function IntroCard({ overline, title, subtitle, pill, children }: IntroCardProps): ReactNode {
  const palette = usePalette();
  return (
    <Card>
      <View style={styles.discs}>
        <View style={[styles.blueDisc, { backgroundColor: palette.blueDisc }]} />
        <View style={[styles.amberDisc, { backgroundColor: palette.amberDisc }]} />
      </View>
      <Row style={styles.introHeader}>
        <Column isFlexible>
          <Text variant="overline" color="blue" numberOfLines={1}>
            {overline}
          </Text>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {subtitle ? <Text color="secondaryText">{subtitle}</Text> : null}
        </Column>
        {pill}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md },
  accessory: { marginVertical: -SPACING.md },
  introHeader: { alignItems: 'flex-start' },
  discs: { ...StyleSheet.absoluteFillObject, borderRadius: RADIUS.card - 1, overflow: 'hidden' },
  blueDisc: {
    position: 'absolute',
    top: -70,
    right: -45,
    width: 170,
    height: 170,
    borderRadius: RADIUS.pill,
  },
  amberDisc: {
    position: 'absolute',
    bottom: -60,
    left: -45,
    width: 130,
    height: 130,
    borderRadius: RADIUS.pill,
  },
});
