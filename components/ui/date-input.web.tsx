import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';

import type { DateInputProps } from '@/components/ui/date-input';
import { useInputFrame } from '@/components/ui/input';
import { PALETTES } from '@/constants/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { usePalette } from '@/providers/palette-provider';

export function DateInput({ label, value, maxDay, onChange }: DateInputProps): ReactNode {
  const palette = usePalette();
  const style: CSSProperties = {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    padding: `0 ${SPACING.md}px 0 0`,
    border: 0,
    background: 'none',
    color: palette.text,
    colorScheme: palette === PALETTES.dark ? 'dark' : 'light',
    font: `${TEXT_VARIANTS.body.fontSize}px ${TEXT_VARIANTS.body.fontFamily}`,
  };
  return (
    <View style={useInputFrame('idle')}>
      <input
        type="date"
        aria-label={label}
        value={value}
        max={maxDay}
        style={style}
        onChange={(event) => onChange(event.target.value)}
      />
    </View>
  );
}
