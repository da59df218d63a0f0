import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useSetting } from '@/components/common/storeHooks';
import { ThemeProvider } from '@/components/common/ThemeProvider';
import { useServices } from '@/components/common/useServices';
import { DARK_COLORS, LIGHT_COLORS } from '@/utils/brand/colors';
import { ignoreRejection } from '@/utils/services/ignoreRejection';

/** Applies the theme from Settings to the app and to the views that the system draws. */
export function PreferredThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { systemAppearance } = useServices();
  const theme = useSetting('theme');
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) !== 'light';
  const { background } = isDark ? DARK_COLORS : LIGHT_COLORS;

  useEffect(() => {
    systemAppearance.setTheme(theme);
    void ignoreRejection(systemAppearance.setBackgroundColor(background));
  }, [systemAppearance, theme, background]);

  return <ThemeProvider isDark={isDark}>{children}</ThemeProvider>;
}
