import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { usePreferences } from '@/store/preferenceStore';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { appearance } = usePreferences();
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  useLayoutEffect(() => {
    // Themes the keyboard, share sheet and system bars.
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useLayoutEffect(() => {
    void setBackgroundColorAsync(theme.colors.screenBackground);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <NavigationBar style="auto" />
      {children}
    </ThemeContext>
  );
}
