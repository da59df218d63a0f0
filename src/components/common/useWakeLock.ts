import { useEffect } from 'react';

import { ignoreRejection } from '@/utils/services/ignoreRejection';

import { useServices } from './useServices';

/** Keeps the screen on while the calling component is mounted. */
export function useWakeLock(): void {
  const { wakeLock } = useServices();

  useEffect(() => {
    void ignoreRejection(wakeLock.acquire());
    return () => void ignoreRejection(wakeLock.release());
  }, [wakeLock]);
}
