import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Hue } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/providers/palette-provider';

export function Notice({
  text,
  hue = 'blue',
  icon,
}: {
  text: string;
  hue?: Hue;
  icon?: IconName;
}): ReactNode {
  const colors = usePalette().hues[hue];
  const isError = hue === 'red';
  return (
    <Row
      role={isError ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors.tile, borderColor: colors.outline }]}
    >
      <Icon name={icon ?? (isError ? 'alert-circle' : 'information')} color={hue} size={20} />
      <Text variant="hint">{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.control, borderWidth: 1, padding: SPACING.md },
});
