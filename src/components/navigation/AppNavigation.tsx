import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { useColors } from '@/components/common/useColors';

import { createNavigationTheme } from './createNavigationTheme';
import { RootNavigator } from './RootNavigator';
import type { RootStackParamList } from './routes';
import { HasOpenedLinkContext, useMixLinks } from './useMixLinks';

export function AppNavigation(): ReactNode {
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const hasOpenedLinkRef = useMixLinks(navigationRef);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <HasOpenedLinkContext value={hasOpenedLinkRef}>
        <RootNavigator />
      </HasOpenedLinkContext>
    </NavigationContainer>
  );
}
