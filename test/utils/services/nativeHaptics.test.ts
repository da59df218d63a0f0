import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { nativeHaptics } from '@/utils/services/nativeHaptics';

jest.mock('expo-haptics');

test("plays the platform's own tick", async () => {
  await nativeHaptics.playTick();

  expect({
    ios: jest.mocked(selectionAsync).mock.calls,
    android: jest.mocked(performAndroidHapticsAsync).mock.calls,
  }).toEqual(
    Platform.select({
      ios: { ios: [[]], android: [] },
      android: { ios: [], android: [['clock-tick']] },
    }),
  );
});
