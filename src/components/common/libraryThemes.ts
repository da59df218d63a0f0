import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { DARK_COLORS, type Colors } from '@/utils/brand/colors';

import { FONTS } from './theme';

export function createPaperTheme(colors: Colors): MD3Theme {
  const baseTheme = colors === DARK_COLORS ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      outlineVariant: colors.outline,
      inverseSurface: colors.primary,
      inverseOnSurface: colors.onPrimary,
      inversePrimary: colors.onPrimary,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme(colors: Colors): NavigationTheme {
  return {
    dark: colors === DARK_COLORS,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.onSurface,
      border: colors.surfaceVariant,
      notification: colors.paint,
    },
    // Each weight is a font family of its own. Android would synthesize any other fontWeight.
    fonts: {
      regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONTS.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONTS.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: FONTS.semibold, fontWeight: 'normal' },
    },
  };
}
