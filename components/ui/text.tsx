import type { ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  useWindowDimensions,
  type TextProps as NativeTextProps,
} from 'react-native';

import type { Hue, Palette } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { sumValues } from '@/domain/money';
import { usePalette } from '@/providers/palette-provider';

export const MAX_FONT_SCALE = 1.5;

export type ColorName = Hue | Exclude<keyof Palette, 'hues'>;

type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

export function useColor(name: ColorName): string {
  const palette = usePalette();
  return name in palette.hues ? palette.hues[name as Hue].text : palette[name as Exclude<ColorName, Hue>];
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        styles.text,
        { color: useColor(color) },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

/** A number with equal-width digits that neither wraps nor shrinks. */
export function Amount({ variant = 'strong', style, ...props }: TextProps): ReactNode {
  return <Text variant={variant} numberOfLines={1} style={[styles.amount, style]} {...props} />;
}

/** In widths of a digit. A separator is narrower, and a letter can be wider. */
function estimateWidth(text: string): number {
  return sumValues(
    [...text].map((character) => (/\d/.test(character) ? 1 : /[\s.,]/.test(character) ? 0.45 : 1.1)),
  );
}

/** The largest variant in which `amount` fits the width of `digitCount` heading digits, or else the smallest. */
export function useFittingVariant(amount: string, digitCount: number): TextVariant {
  const fontScale = Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
  const fontSize = (TEXT_VARIANTS.heading.fontSize * digitCount) / (estimateWidth(amount) * fontScale);
  return (
    (['heading', 'strong', 'label'] as const).find(
      (variant) => TEXT_VARIANTS[variant].fontSize <= fontSize,
    ) ?? 'pill'
  );
}

export function SectionTitle({ text }: { text: string }): ReactNode {
  return (
    <Text variant="heading" role="heading" style={styles.sectionTitle}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  sectionTitle: { marginTop: SPACING.xs, marginLeft: SPACING.xs },
  centered: { textAlign: 'center' },
  amount: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
