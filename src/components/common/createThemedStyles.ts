import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/utils/brand/colors';

import { useAppTheme } from './appTheme';

/** Builds the styles of both themes once, and returns a hook that selects the current ones. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));

  return function useStyles() {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
