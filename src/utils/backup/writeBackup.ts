import type { WritableFile } from '@/utils/services/BackupFiles';

import { BackupError } from './BackupError';
import {
  BACKUP_FORMAT_VERSION,
  getPhotoEntryName,
  getPhotoFileNames,
  getRecipeEntryName,
  MANIFEST_ENTRY_NAME,
  MAX_ENTRY_COUNT,
  RECIPE_BATCH_SIZE,
  type BackupRecords,
  type Manifest,
} from './backupFormat';
import { createArchiveWriter } from './createArchiveWriter';
import { createStepReporter, type TaskControl } from './taskControl';

export type BackupSource = BackupRecords &
  Pick<Manifest, 'createdAt' | 'unreadableRecipeCount' | 'unreadablePaintCount'> & {
    /** Resolves to `undefined` if the file is missing or unreadable. */
    readPhoto: (fileName: string) => Promise<Uint8Array | undefined>;
  };

function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

export async function writeBackup(
  file: WritableFile,
  { recipes, readPhoto, ...manifestFields }: BackupSource,
  control: TaskControl,
): Promise<{ manifest: Manifest; byteCount: number }> {
  const photoFileNames = getPhotoFileNames(recipes);
  const recipeBatchCount = Math.ceil(recipes.length / RECIPE_BATCH_SIZE);
  const entryCount = recipeBatchCount + photoFileNames.length + 1;
  if (entryCount > MAX_ENTRY_COUNT) throw new BackupError('tooManyEntries');

  const archive = createArchiveWriter(file);
  const reportStep = createStepReporter(entryCount, control);

  for (let batchIndex = 0; batchIndex < recipeBatchCount; batchIndex += 1) {
    const start = batchIndex * RECIPE_BATCH_SIZE;
    const batch = recipes.slice(start, start + RECIPE_BATCH_SIZE);
    await archive.addEntry(getRecipeEntryName(batchIndex), encodeJson(batch));
    await reportStep();
  }

  const missingPhotoFileNames: string[] = [];
  for (const fileName of photoFileNames) {
    const bytes = await readPhoto(fileName);
    if (bytes) await archive.addEntry(getPhotoEntryName(fileName), bytes);
    else missingPhotoFileNames.push(fileName);
    await reportStep();
  }

  const manifest: Manifest = {
    formatVersion: BACKUP_FORMAT_VERSION,
    recipeBatchCount,
    photoCount: photoFileNames.length,
    missingPhotoFileNames,
    ...manifestFields,
  };
  await archive.addEntry(MANIFEST_ENTRY_NAME, encodeJson(manifest));
  const byteCount = await archive.finish();
  await reportStep();
  return { manifest, byteCount };
}
