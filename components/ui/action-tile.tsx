import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Hue } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/providers/palette-provider';

/** A pastel link of a hub. Goes in a wrapping `Row`. */
export function ActionTile({
  label,
  icon,
  hue,
  href,
}: {
  label: string;
  icon: IconName;
  hue: Hue;
  href: Href;
}): ReactNode {
  const colors = usePalette().hues[hue];
  return (
    <Touchable
      onPress={() => router.navigate(href)}
      style={[styles.tile, { backgroundColor: colors.tile, borderColor: colors.outline }]}
    >
      <Icon name={icon} color={hue} size={22} />
      <Text variant="pill" color={hue} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
  },
});
