import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { nativeWakeLock } from '@/utils/services/nativeWakeLock';

jest.mock('expo-keep-awake');

test('releases the tag that it acquired', async () => {
  await nativeWakeLock.acquire();
  await nativeWakeLock.release();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('skimdrop');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('skimdrop');
});
