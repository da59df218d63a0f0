import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CalculatorScreen } from '@/components/calculator/CalculatorScreen';
import { Icon, type IconName } from '@/components/common/Icon';
import { useAppDispatch } from '@/components/common/storeHooks';
import { useColors } from '@/components/common/useColors';
import { useDraftRecovery } from '@/components/editor/useDraftRecovery';
import { JournalScreen } from '@/components/journal/JournalScreen';
import { TroubleshootingNavigator } from '@/components/troubleshooting/TroubleshootingNavigator';
import { loadPaints } from '@/utils/store/paintThunks';

import type { TabParamList } from './routes';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS: Record<keyof TabParamList, { focused: IconName; unfocused: IconName }> = {
  Calculator: { focused: 'water', unfocused: 'water-outline' },
  Journal: { focused: 'notebook', unfocused: 'notebook-outline' },
  Troubleshooting: { focused: 'wrench', unfocused: 'wrench-outline' },
};

export function TabNavigator(): ReactNode {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  // Both list the storage keys, so they run after the calculator has rendered.
  useEffect(() => void dispatch(loadPaints()), [dispatch]);
  useDraftRecovery();

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'focused' : 'unfocused']}
            color={focused ? 'onSurface' : 'onSurfaceVariant'}
          />
        ),
      })}
    >
      <Tabs.Screen name="Calculator" component={CalculatorScreen} />
      <Tabs.Screen name="Journal" component={JournalScreen} />
      <Tabs.Screen name="Troubleshooting" component={TroubleshootingNavigator} />
    </Tabs.Navigator>
  );
}
