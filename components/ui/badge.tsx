import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Hue } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/providers/palette-provider';

export type BadgeProps = { hue: Hue; size?: number } & ({ icon: IconName } | { name: string });

/** A tinted rounded square with an icon, or with the initial of `name`. */
export function Badge({ hue, size = 44, ...content }: BadgeProps): ReactNode {
  const colors = usePalette().hues[hue];
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: colors.pill, borderColor: colors.outline },
      ]}
    >
      {'icon' in content ? (
        <Icon name={content.icon} color={hue} size={size / 2} />
      ) : (
        <Text variant="heading" color={hue}>
          {[...content.name][0]?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
