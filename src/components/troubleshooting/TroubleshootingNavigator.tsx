import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { TroubleshootingStackParamList } from '@/components/navigation/routes';

import { FaultCardScreen } from './FaultCardScreen';
import { FaultListScreen } from './FaultListScreen';

const Stack = createNativeStackNavigator<TroubleshootingStackParamList>();

export function TroubleshootingNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      <Stack.Screen name="FaultList" component={FaultListScreen} />
      <Stack.Screen name="FaultCard" component={FaultCardScreen} />
    </Stack.Navigator>
  );
}
