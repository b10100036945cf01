import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
// Paper's Babel plugin has no short cut to these two, and would bundle the whole library for them.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';
import { themeFor } from '@/constants/themes';
import { useSettings } from '@/services/settings';
import { ThemeContext } from './theme';

function libraryThemes({ dark, colors, tones }) {
  const { primary, onPrimary, background, card, text, border, outline } = colors;
  const paper = dark ? MD3DarkTheme : MD3LightTheme;
  const navigation = dark ? DarkTheme : DefaultTheme;
  const surfaces = { surface: card, onSurface: text, surfaceVariant: tones.primary.soft, error: colors.danger };
  return {
    paper: { ...paper, colors: { ...paper.colors, primary, onPrimary, background, outline, ...surfaces } },
    navigation: { ...navigation, colors: { ...navigation.colors, primary, background, card, text, border } },
  };
}

export function ThemeProvider({ children }) {
  const system = useColorScheme();
  const appearance = useSettings((settings) => settings.appearance);
  const colourBlind = useSettings((settings) => settings.colourBlind);
  const theme = themeFor({ dark: (appearance === 'system' ? system : appearance) === 'dark', colourBlind });
  const { paper, navigation } = useMemo(() => libraryThemes(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paper}>
        <NavigationThemeProvider value={navigation}>
          <StatusBar style={theme.dark ? 'light' : 'dark'} />
          {children}
        </NavigationThemeProvider>
      </PaperThemeProvider>
    </ThemeContext>
  );
}
