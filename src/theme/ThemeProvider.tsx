import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';
import { useTheme, type Theme } from './theme';

function toPaperTheme({ colors, tones, isDark }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const { card } = colors;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: tones.primary.color,
      onPrimary: colors.onFilled,
      error: tones.error.color,
      background: colors.page,
      surface: card,
      surfaceVariant: tones.neutral.tint,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.inputBorder,
      outlineVariant: colors.divider,
      backdrop: colors.backdrop,
      elevation: { level0: 'transparent', level1: card, level2: card, level3: card, level4: card, level5: card },
    },
  };
}

function toNavigationTheme({ colors, tones, isDark }: Theme): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: tones.primary.color,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
      notification: tones.error.color,
    },
  };
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useTheme();
  return (
    <NavigationThemeProvider value={toNavigationTheme(theme)}>
      <PaperProvider theme={toPaperTheme(theme)}>{children}</PaperProvider>
    </NavigationThemeProvider>
  );
}
