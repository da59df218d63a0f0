import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { createContext, useEffect, useRef, type RefObject } from 'react';

import { useAppDispatch } from '@/components/common/storeHooks';
import { useServices } from '@/components/common/useServices';
import { mixLoaded } from '@/utils/store/calculatorSlice';
import { isAppLink, parseMixLink } from '@/utils/widget/mixLink';

import type { RootStackParamList } from './routes';

type RootNavigation = NavigationContainerRef<RootStackParamList>;

/** Closing one of these screens would discard a form or cancel a task. */
const PRESERVED_ROUTE_NAMES: ReadonlySet<string> = new Set<keyof RootStackParamList>([
  'RecipeEditor',
  'PaintEditor',
  'Backup',
  'Restore',
]);

/** Provides the result of `useMixLinks`. */
export const HasOpenedLinkContext = createContext<RefObject<boolean>>({ current: false });

function showCalculator(navigation: RootNavigation): void {
  const routeNames = navigation.getRootState()?.routes.map(({ name }) => name) ?? [];
  const preservedRouteIndex = routeNames.findLastIndex((name) => PRESERVED_ROUTE_NAMES.has(name));

  if (preservedRouteIndex === -1) {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Calculator' }));
  } else if (routeNames.includes('StackedCalculator', preservedRouteIndex)) {
    navigation.dispatch(StackActions.popTo('StackedCalculator'));
  } else {
    navigation.dispatch(StackActions.push('StackedCalculator'));
  }
}

/** Opens each link in the calculator. The returned ref is true once a link has been opened. */
export function useMixLinks(navigation: RootNavigation): RefObject<boolean> {
  const dispatch = useAppDispatch();
  const { deepLinks } = useServices();
  const hasOpenedLinkRef = useRef(false);

  useEffect(() => {
    function openLink(url: string): void {
      if (!isAppLink(url)) return;

      const input = parseMixLink(url);
      if (input) dispatch(mixLoaded({ input, message: 'Mix loaded' }));
      hasOpenedLinkRef.current = true;
      showCalculator(navigation);
    }

    return deepLinks.subscribe(openLink);
  }, [deepLinks, dispatch, navigation]);

  return hasOpenedLinkRef;
}
