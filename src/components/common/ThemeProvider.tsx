import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { DARK_THEME, LIGHT_THEME } from './appTheme';

type ThemeProviderProps = PropsWithChildren<{ isDark: boolean }>;

export function ThemeProvider({ isDark, children }: ThemeProviderProps): ReactNode {
  const barContentStyle = isDark ? 'light' : 'dark';

  return (
    <PaperThemeProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      {children}
    </PaperThemeProvider>
  );
}
