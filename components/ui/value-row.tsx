import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/layout';
import { Amount, Text, type ColorName } from '@/components/ui/text';
import type { TextVariant } from '@/constants/typography';

type ValueRowProps = { label: string; value: string; variant?: TextVariant; color?: ColorName };

/** A label at the left and an amount at the right. */
export function ValueRow({ label, value, variant, color }: ValueRowProps): ReactNode {
  return (
    <Row accessible role="group" aria-label={`${label} ${value}`} style={styles.row}>
      <Text color="secondaryText">{label}</Text>
      <Amount variant={variant} color={color} style={styles.value}>
        {value}
      </Amount>
    </Row>
  );
}

/** A grey caption over a bold value. Two stand side by side in a wrapping `Row`. */
export function CaptionedValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column accessible role="group" aria-label={`${label} ${value}`} style={styles.captioned}>
      <Text variant="hint" color="secondaryText">
        {label}
      </Text>
      <Text variant="strong">{value}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', rowGap: 0 },
  value: { marginLeft: 'auto' },
  captioned: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
