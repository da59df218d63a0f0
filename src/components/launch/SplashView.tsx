import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/common/createThemedStyles';
import { Logo } from '@/components/common/Logo';

/** Continues the native splash screen. */
export function SplashView(): ReactNode {
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label="Opening Skimdrop" style={styles.splash}>
      <Logo size={120} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
