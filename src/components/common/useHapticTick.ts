import { useCallback } from 'react';

import { ignoreRejection } from '@/utils/services/ignoreRejection';

import { useSetting } from './storeHooks';
import { useServices } from './useServices';

/** Returns a function that plays a tick if the haptics setting is on. */
export function useHapticTick(): () => void {
  const { haptics } = useServices();
  const isEnabled = useSetting('haptics');

  return useCallback(() => {
    if (isEnabled) void ignoreRejection(haptics.playTick());
  }, [haptics, isEnabled]);
}
