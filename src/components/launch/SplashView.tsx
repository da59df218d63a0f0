import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/common/Logo';
import { ThemeProvider } from '@/components/common/ThemeProvider';
import { DARK_COLORS } from '@/utils/brand/colors';

/** Continues the native splash screen, which is dark in both themes. */
export function SplashView(): ReactNode {
  return (
    <ThemeProvider isDark>
      <View accessible role="progressbar" aria-label="Opening Skimdrop" style={styles.splash}>
        <Logo size={120} />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: DARK_COLORS.background,
  },
});
