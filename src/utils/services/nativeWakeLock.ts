import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from './WakeLock';

const WAKE_LOCK_TAG = 'skimdrop';

export const nativeWakeLock: WakeLock = {
  acquire: () => activateKeepAwakeAsync(WAKE_LOCK_TAG),
  release: () => deactivateKeepAwake(WAKE_LOCK_TAG),
};
