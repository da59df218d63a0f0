import { useEffect, useRef, useState } from 'react';

import type { TaskControl } from '@/utils/backup/taskControl';

type BackupTask = {
  isRunning: boolean;
  /** From 0 to 1, or `undefined` until the running task reports it. */
  progress: number | undefined;
  /** Does nothing while another task is running. */
  runTask: (task: (control: TaskControl) => Promise<void>) => Promise<void>;
  cancelTask: () => void;
};

/** Runs one task at a time, and cancels it when the calling component unmounts. */
export function useBackupTask(): BackupTask {
  const controllerRef = useRef<AbortController>(undefined);
  const [isRunning, setIsRunning] = useState(false);
  const [progress, setProgress] = useState<number>();

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    isRunning,
    progress,
    async runTask(task) {
      if (controllerRef.current) return;

      controllerRef.current = new AbortController();
      setIsRunning(true);
      try {
        await task({ signal: controllerRef.current.signal, onProgress: setProgress });
      } finally {
        controllerRef.current = undefined;
        setIsRunning(false);
        setProgress(undefined);
      }
    },
    cancelTask: () => controllerRef.current?.abort(),
  };
}
