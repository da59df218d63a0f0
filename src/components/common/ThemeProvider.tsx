import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS } from '@/utils/brand/colors';
import { ignoreRejection } from '@/utils/services/ignoreRejection';

import { createPaperTheme } from './libraryThemes';
import { useSetting } from './storeHooks';
import { ColorSchemeContext } from './useColors';
import { useServices } from './useServices';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { systemAppearance } = useServices();
  const theme = useSetting('theme');
  const systemScheme = useColorScheme();
  const isLight = (theme === 'system' ? systemScheme : theme) === 'light';
  const colors = isLight ? LIGHT_COLORS : DARK_COLORS;
  const paperTheme = useMemo(() => createPaperTheme(colors), [colors]);

  useEffect(() => {
    systemAppearance.setTheme(theme);
    void ignoreRejection(systemAppearance.setBackgroundColor(colors.background));
  }, [systemAppearance, theme, colors]);

  return (
    <ColorSchemeContext value={isLight ? 'light' : 'dark'}>
      <StatusBar style={isLight ? 'dark' : 'light'} />
      <NavigationBar style="auto" />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ColorSchemeContext>
  );
}
