import type { Theme as NavigationTheme } from '@react-navigation/native';

import { FONTS } from '@/components/common/theme';
import { DARK_COLORS, type Colors } from '@/utils/brand/colors';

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
