import { useEffect, useEffectEvent, useRef, useState } from 'react';

export type SubmitStatus = 'idle' | 'pending' | 'failed' | 'succeeded';

type Submission = {
  status: SubmitStatus;
  submitWrite: (write: () => Promise<void>) => Promise<void>;
};

/**
 * Runs the write that ends a screen, at most once unless it fails, so a double tap writes once.
 * `onSuccess` runs after the render with status 'succeeded', which disables a `DiscardGuard`.
 */
export function useSubmitOnce(onSuccess: () => void): Submission {
  const [status, setStatus] = useState<SubmitStatus>('idle');
  const isLocked = useRef(false);
  const reportSuccess = useEffectEvent(onSuccess);

  useEffect(() => {
    if (status === 'succeeded') reportSuccess();
  }, [status]);

  async function submitWrite(write: () => Promise<void>): Promise<void> {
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

  return { status, submitWrite };
}
