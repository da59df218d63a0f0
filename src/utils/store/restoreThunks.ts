import { convertToBackupError, rethrowAs } from '@/utils/backup/BackupError';
import { planRestore, summarizePlan, type RestoreSummary } from '@/utils/backup/planRestore';
import { readBackup, type Backup } from '@/utils/backup/readBackup';
import { createStepReporter, throwIfCanceled, type TaskControl } from '@/utils/backup/taskControl';
import { ignoreRejection } from '@/utils/services/ignoreRejection';

import type { AppThunk } from './AppThunk';
import { journalInvalidated } from './journalSlice';
import { loadPaints, refreshCalculatorPaint } from './paintThunks';
import { restoreRecipes } from './restoreRecipes';
import { settingsRestored } from './settingsSlice';

export type OpenedBackup = {
  backup: Backup;
  /** What restoring `backup` would do. */
  preview: RestoreSummary;
  close: () => Promise<void>;
};

/**
 * Opens the file picker and validates the chosen file, without writing anything. Resolves to
 * `undefined` if the picker is canceled, and rejects with a `BackupError`.
 */
export function openBackup(control: TaskControl = {}): AppThunk<Promise<OpenedBackup | undefined>> {
  return async (_dispatch, getState, services) => {
    const file = await services.backupFiles.pickFile().catch(rethrowAs('fileUnreadable'));
    if (!file) return undefined;

    const close = (): Promise<void> => ignoreRejection(file.close());
    try {
      control.onProgress?.(0);
      const backup = await readBackup(file, control);
      const plan = await planRestore(backup, services, getState().settings);
      throwIfCanceled(control);
      return { backup, preview: summarizePlan(plan), close };
    } catch (error) {
      await close();
      throw error;
    }
  };
}

/** Merges `backup` into storage. After it rejects with a `BackupError`, a retry writes the rest. */
export function restoreBackup(
  backup: Backup,
  control: TaskControl = {},
): AppThunk<Promise<RestoreSummary>> {
  return async (dispatch, getState, services) => {
    const { repositories } = services;
    const plan = await planRestore(backup, services, getState().settings);
    throwIfCanceled(control);

    const summary = summarizePlan(plan);
    const reportStep = createStepReporter(summary.changeCount, control);
    const changedPaintIds = new Set<string>();
    try {
      // Paints go first, so that no restored recipe shows its paint as deleted.
      for (const paint of plan.customPaints.recordsToWrite) {
        await repositories.customPaints.save(paint);
        changedPaintIds.add(paint.id);
        await reportStep();
      }
      for (const tuning of plan.tunings.recordsToWrite) {
        await repositories.tunings.save(tuning);
        changedPaintIds.add(tuning.id);
        await reportStep();
      }
      await dispatch(restoreRecipes(plan.recipes, backup.readPhoto, reportStep));
      if (plan.hasNewerSettings) dispatch(settingsRestored(backup.settings));
      return summary;
    } catch (error) {
      throw convertToBackupError(error, 'storageFull');
    } finally {
      dispatch(journalInvalidated());
      await dispatch(loadPaints());
      // A layer loaded into the calculator keeps its snapshot unless its paint changed.
      for (const paintId of changedPaintIds) dispatch(refreshCalculatorPaint(paintId));
    }
  };
}
