import { DefaultTheme, ThemeProvider, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';

import { PALETTES, type Palette } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/typography';
import { useDeviceSettings } from '@/providers/device-provider';
import { createRequiredContext } from '@/providers/required-context';

const [PaletteContext, usePalette] = createRequiredContext<Palette>('PaletteProvider');

export { usePalette };

function buildPaperTheme(palette: Palette, isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      primary: palette.action,
      onPrimary: palette.onAction,
      background: palette.page,
      surface: palette.card,
      surfaceVariant: palette.inset,
      onSurface: palette.text,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.fieldOutline,
      outlineVariant: palette.outline,
      error: palette.hues.red.text,
      backdrop: palette.backdrop,
    },
  };
}

function buildNavigationTheme(palette: Palette, isDark: boolean): Theme {
  const { action: primary, page: background, card, text, outline: border } = palette;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, card, text, border, notification: palette.hues.red.text },
  };
}

export function PaletteProvider({ children }: { children: ReactNode }): ReactNode {
  const { appearance } = useDeviceSettings();
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PaperProvider theme={buildPaperTheme(palette, isDark)}>
        <ThemeProvider value={buildNavigationTheme(palette, isDark)}>{children}</ThemeProvider>
      </PaperProvider>
    </PaletteContext>
  );
}
