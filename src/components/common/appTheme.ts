import { DefaultTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/utils/brand/colors';

import { TYPOGRAPHY } from './theme';

type AppTheme = MD3Theme & { colors: Colors; fonts: typeof TYPOGRAPHY };

// Paper's Babel plugin cannot rewrite an import of MD3DarkTheme, which would bundle every component.
function createTheme(colors: Colors): AppTheme {
  return {
    ...DefaultTheme,
    dark: colors === DARK_COLORS,
    colors: { ...DefaultTheme.colors, ...colors },
    fonts: { ...DefaultTheme.fonts, ...TYPOGRAPHY },
  };
}

export const DARK_THEME = createTheme(DARK_COLORS);
export const LIGHT_THEME = createTheme(LIGHT_COLORS);

export const useAppTheme: () => AppTheme = useTheme;
