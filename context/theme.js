import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { themeFor } from '@/constants/themes';

export const ThemeContext = createContext(themeFor({ dark: false }));

export const useTheme = () => useContext(ThemeContext);

/** Makes a hook that gives a file's styles, built once for each theme. */
export function themedStyles(build) {
  const built = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!built.has(theme)) built.set(theme, StyleSheet.create(build(theme)));
    return built.get(theme);
  };
}
