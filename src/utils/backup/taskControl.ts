import { BackupError } from './BackupError';

/** A timer can take a whole frame to fire, which is too slow to await after every record. */
const YIELD_INTERVAL_MS = 50;

export type TaskControl = {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

export function throwIfCanceled({ signal }: TaskControl): void {
  if (signal?.aborted) throw new BackupError('canceled');
}

/**
 * Returns the function to await after each of `stepCount` steps. It reports the progress, lets the
 * UI run, and rejects once the task is canceled.
 */
export function createStepReporter(stepCount: number, control: TaskControl): () => Promise<void> {
  let completedCount = 0;
  let lastYieldTime = -Infinity;

  return async () => {
    completedCount += 1;
    if (performance.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      control.onProgress?.(Math.min(completedCount / stepCount, 1));
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = performance.now();
    }
    throwIfCanceled(control);
  };
}
