import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { darkPalette, lightPalette, type Palette, type Tone } from '@/common/tokens';

export interface Theme extends Palette {
  isDark: boolean;
}

export type ColorName = Tone | keyof Palette['colors'];

export const lightTheme: Theme = { ...lightPalette, isDark: false };
export const darkTheme: Theme = { ...darkPalette, isDark: true };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

function isTone(name: ColorName): name is Tone {
  return name in lightPalette.tones;
}

export function resolveColor(theme: Theme, name: ColorName): string {
  return isTone(name) ? theme.tones[name].color : theme.colors[name];
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
