import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

interface Theme {
  colors: Colors;
  isDark: boolean;
}

const lightTheme: Theme = { colors: lightColors, isDark: false };
const darkTheme: Theme = { colors: darkColors, isDark: true };

/** Overrides the system's color scheme for a subtree, such as the call screen. */
export const ColorSchemeContext = createContext<'light' | 'dark' | null>(null);

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const scheme = useContext(ColorSchemeContext) ?? systemScheme;
  return scheme === 'dark' ? darkTheme : lightTheme;
}

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Builds one style sheet per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends NamedStyles>(
  buildStyles: (theme: Theme) => Styles,
): () => Readonly<Styles> {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
