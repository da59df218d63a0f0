import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from './Haptics';

export const nativeHaptics: Haptics = {
  // performAndroidHapticsAsync needs no VIBRATE permission.
  playTick: () =>
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
      : selectionAsync(),
};
