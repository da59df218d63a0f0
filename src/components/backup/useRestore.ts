import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/components/common/storeHooks';
import { convertToBackupError, type BackupError } from '@/utils/backup/BackupError';
import type { RestoreSummary } from '@/utils/backup/planRestore';
import type { Backup } from '@/utils/backup/readBackup';
import { openBackup, restoreBackup, type OpenedBackup } from '@/utils/store/restoreThunks';

import { useBackupTask } from './useBackupTask';

/** The file stays open for as long as the state has `openedBackup`. */
type RestoreState =
  | { step: 'intro' }
  | { step: 'rejected'; error: BackupError }
  | { step: 'preview' | 'restoring'; openedBackup: OpenedBackup }
  | { step: 'interrupted'; openedBackup: OpenedBackup; error: BackupError }
  | { step: 'restored'; backup: Backup; summary: RestoreSummary };

type Restore = {
  state: RestoreState;
  isRunning: boolean;
  progress: number | undefined;
  chooseFile: () => void;
  startRestore: (openedBackup: OpenedBackup) => void;
  cancelTask: () => void;
};

export function useRestore(): Restore {
  const dispatch = useAppDispatch();
  const { isRunning, progress, runTask, cancelTask } = useBackupTask();
  const [state, setState] = useState<RestoreState>({ step: 'intro' });

  const closeFile = 'openedBackup' in state ? state.openedBackup.close : undefined;
  useEffect(() => () => void closeFile?.(), [closeFile]);

  function chooseFile(): void {
    void runTask(async (control) => {
      try {
        const openedBackup = await dispatch(openBackup(control));
        if (openedBackup) setState({ step: 'preview', openedBackup });
      } catch (cause) {
        const error = convertToBackupError(cause, 'fileUnreadable');
        setState(error.code === 'canceled' ? { step: 'intro' } : { step: 'rejected', error });
      }
    });
  }

  function startRestore(openedBackup: OpenedBackup): void {
    void runTask(async (control) => {
      const { backup } = openedBackup;
      setState({ step: 'restoring', openedBackup });
      try {
        const summary = await dispatch(restoreBackup(backup, control));
        setState({ step: 'restored', backup, summary });
      } catch (cause) {
        const error = convertToBackupError(cause, 'storageFull');
        setState({ step: 'interrupted', openedBackup, error });
      }
    });
  }

  return { state, isRunning, progress, chooseFile, startRestore, cancelTask };
}
