import { convertToBackupError, rethrowAs } from '@/utils/backup/BackupError';
import { getBackupFileName, type Manifest } from '@/utils/backup/backupFormat';
import { throwIfCanceled, type TaskControl } from '@/utils/backup/taskControl';
import { writeBackup, type BackupSource } from '@/utils/backup/writeBackup';
import { ignoreRejection } from '@/utils/services/ignoreRejection';

import type { AppThunk } from './AppThunk';
import { backupCreated } from './historySlice';

export type CreatedBackup = {
  uri: string;
  fileName: string;
  byteCount: number;
  recipeCount: number;
  manifest: Manifest;
};

/** Writes a backup to a temporary file. Rejects with a `BackupError`, and then leaves no file. */
export function createBackup(control: TaskControl = {}): AppThunk<Promise<CreatedBackup>> {
  return async (_dispatch, getState, { backupFiles, photoStore, repositories }) => {
    const [recipes, customPaints, tunings] = await Promise.all([
      repositories.recipes.loadAll(),
      repositories.customPaints.loadAll(),
      repositories.tunings.loadAll(),
    ]).catch(rethrowAs('storageUnreadable'));
    throwIfCanceled(control);

    const source: BackupSource = {
      createdAt: Date.now(),
      unreadableRecipeCount: recipes.unreadableIds.length,
      unreadablePaintCount: new Set([...customPaints.unreadableIds, ...tunings.unreadableIds]).size,
      settings: getState().settings,
      customPaints: customPaints.records,
      tunings: tunings.records,
      recipes: recipes.records,
      readPhoto: (photoFileName) => photoStore.readBytes(photoFileName).catch(() => undefined),
    };

    const fileName = getBackupFileName(source.createdAt);
    const file = await backupFiles.createFile(fileName).catch(rethrowAs('storageFull'));
    try {
      const { manifest, byteCount } = await writeBackup(file, source, control);
      const uri = await file.finish();
      return { uri, fileName, byteCount, recipeCount: source.recipes.length, manifest };
    } catch (error) {
      await ignoreRejection(file.discard());
      throw convertToBackupError(error, 'storageFull');
    }
  };
}

/** The backup counts as created only once the share sheet has opened. */
export function shareBackup({ uri, manifest }: CreatedBackup): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileSharer }) => {
    await fileSharer.shareFile(uri, 'zip');
    dispatch(backupCreated(manifest.createdAt));
  };
}
