import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { BackupScreen } from '@/components/backup/BackupScreen';
import { RestoreScreen } from '@/components/backup/RestoreScreen';
import { StackedCalculatorScreen } from '@/components/calculator/StackedCalculatorScreen';
import { RecipeEditorScreen } from '@/components/editor/RecipeEditorScreen';
import { CalculatorGuideScreen } from '@/components/guide/CalculatorGuideScreen';
import { RecipeGuideScreen } from '@/components/guide/RecipeGuideScreen';
import { PhotoViewerScreen } from '@/components/journal/PhotoViewerScreen';
import { RecipeDetailScreen } from '@/components/journal/RecipeDetailScreen';
import { PaintEditorScreen } from '@/components/paints/PaintEditorScreen';
import { AboutScreen } from '@/components/settings/AboutScreen';
import { NozzlesScreen } from '@/components/settings/NozzlesScreen';
import { SettingsScreen } from '@/components/settings/SettingsScreen';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// No screen is presented as a native modal, so each one can open a sheet or a dialog on iOS.
export function RootNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        // The full-screen back swipe of iOS 26 would compete with the pressure slider.
        fullScreenGestureEnabled: false,
        animation: isMotionReduced ? 'fade' : 'default',
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="StackedCalculator" component={StackedCalculatorScreen} />
      <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Nozzles" component={NozzlesScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Group screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}>
        <Stack.Screen name="PaintEditor" component={PaintEditorScreen} />
        <Stack.Screen name="RecipeEditor" component={RecipeEditorScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="CalculatorGuide" component={CalculatorGuideScreen} />
        <Stack.Screen name="RecipeGuide" component={RecipeGuideScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
