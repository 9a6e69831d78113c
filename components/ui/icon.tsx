import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { useColor, type ColorName } from '@/components/ui/text';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT = MaterialCommunityIcons.font;

type IconProps = { name: IconName; color?: ColorName; size?: number };

export function Icon({ name, color = 'action', size = 24 }: IconProps): ReactNode {
  return <MaterialCommunityIcons name={name} color={useColor(color)} size={size} aria-hidden />;
}
