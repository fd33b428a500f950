import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '../constants/theme';

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns `{ isDark, colors, shadows }` for the system color scheme. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that selects the style sheet built by `buildStyles(theme)` for the current theme. */
export function createStyleHook(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
