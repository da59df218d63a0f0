import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { createNavigationTheme } from '@/components/common/libraryThemes';
import { useColors } from '@/components/common/useColors';

import { RootNavigator } from './RootNavigator';

export function AppNavigation(): ReactNode {
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <RootNavigator />
    </NavigationContainer>
  );
}
