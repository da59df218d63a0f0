import { useEffect, useEffectEvent, useRef, useState } from 'react';

export type WriteStatus = 'idle' | 'pending' | 'failed' | 'succeeded';

type FinalWrite = { status: WriteStatus; runWrite: (write: () => Promise<void>) => Promise<void> };

/**
 * Runs the write that ends a screen, at most once unless it fails, so a double tap writes once.
 * `onSuccess` runs after the render with status 'succeeded', which disables a `DiscardGuard`.
 */
export function useFinalWrite(onSuccess: () => void): FinalWrite {
  const [status, setStatus] = useState<WriteStatus>('idle');
  const isLocked = useRef(false);
  const reportSuccess = useEffectEvent(onSuccess);

  useEffect(() => {
    if (status === 'succeeded') reportSuccess();
  }, [status]);

  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setStatus('pending');
    try {
      await write();
      setStatus('succeeded');
    } catch {
      isLocked.current = false;
      setStatus('failed');
    }
  }

  return { status, runWrite };
}
