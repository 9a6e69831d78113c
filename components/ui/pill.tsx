import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Hue } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/providers/palette-provider';

export function Pill({ label, hue }: { label: string; hue: Hue }): ReactNode {
  return (
    <View style={[styles.pill, { backgroundColor: usePalette().hues[hue].pill }]}>
      <Text variant="pill" color={hue} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.pill, paddingHorizontal: 10, paddingVertical: 4 },
});
