import type { ColorMode, Language, ThemeName } from '@tamarindo/core';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, type ReactNode, use, useEffect, useMemo } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme, PaperProvider } from 'react-native-paper';

import { type ColorScheme, type Palette, PALETTES } from './palettes';
import { useDeviceSize } from './screen-size';
import { type FontFaces, getFontFaces, TYPE_SCALES, type TypeScale } from './typography';

interface Theme {
  colors: Palette;
  colorScheme: ColorScheme;
  fontFaces: FontFaces;
  typeScale: TypeScale;
}

interface ThemeProviderProps {
  themeName: ThemeName;
  mode: ColorMode;
  language: Language;
  children: ReactNode;
}

const ThemeContext = createContext<Theme | null>(null);

function createPaperTheme({ colors, colorScheme }: Theme): MD3Theme {
  const baseTheme = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.page,
      surface: colors.page,
      surfaceVariant: colors.line,
      onSurface: colors.text,
      error: colors.danger,
      backdrop: colors.scrim,
    },
  };
}

export function ThemeProvider({
  themeName,
  mode,
  language,
  children,
}: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = mode === 'system' ? systemScheme : mode;
  const deviceSize = useDeviceSize();
  const theme = useMemo(
    (): Theme => ({
      colors: PALETTES[themeName][colorScheme],
      colorScheme,
      fontFaces: getFontFaces(language),
      typeScale: TYPE_SCALES[deviceSize],
    }),
    [themeName, colorScheme, language, deviceSize],
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  // Makes the keyboard and the share sheet follow the mode.
  useEffect(() => Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode), [mode]);
  useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme() was called outside ThemeProvider');
  return theme;
}
