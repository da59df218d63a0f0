import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/utils/brand/colors';

import { TYPOGRAPHY } from './theme';

type AppTheme = MD3Theme & { colors: Colors; fonts: typeof TYPOGRAPHY };

function extendTheme(baseTheme: MD3Theme, colors: Colors): AppTheme {
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, ...colors },
    fonts: { ...baseTheme.fonts, ...TYPOGRAPHY },
  };
}

export const DARK_THEME = extendTheme(MD3DarkTheme, DARK_COLORS);
export const LIGHT_THEME = extendTheme(MD3LightTheme, LIGHT_COLORS);

export const useAppTheme: () => AppTheme = useTheme;
