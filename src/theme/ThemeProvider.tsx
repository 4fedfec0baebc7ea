import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useSyncExternalStore, type ReactNode } from 'react';
import { Appearance } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';
import { darkTheme, lightTheme, ThemeContext, type Theme } from './theme';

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

// react-native-web's useColorScheme subscribes again on every render, and misses a change that happens meanwhile.
function subscribeToColorScheme(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

function getSystemTheme(): Theme {
  return Appearance.getColorScheme() === 'dark' ? darkTheme : lightTheme;
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useSyncExternalStore(subscribeToColorScheme, getSystemTheme);
  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider value={toNavigationTheme(theme)}>
        <PaperProvider theme={toPaperTheme(theme)}>{children}</PaperProvider>
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
