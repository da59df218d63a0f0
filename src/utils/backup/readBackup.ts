import * as v from 'valibot';

import type { Recipe } from '@/utils/recipes/recipe';
import type { ReadableFile } from '@/utils/services/BackupFiles';

import { BackupError } from './BackupError';
import {
  BACKUP_FORMAT_VERSION,
  getPhotoEntryName,
  getPhotoFileNames,
  getRecipeEntryName,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  recipeBatchSchema,
  versionSchema,
  type Manifest,
} from './backupFormat';
import { readArchiveEntries } from './readArchiveEntries';
import { createStepReporter, type TaskControl } from './taskControl';

export type Backup = Manifest & {
  recipes: Recipe[];
  /** Resolves to `undefined` for one of the `missingPhotoFileNames`. */
  readPhoto: (fileName: string) => Promise<Uint8Array<ArrayBuffer> | undefined>;
};

/** Returns "", or "directory/" for a backup that was extracted and compressed again. */
function findRootDirectory(entryNames: string[]): string {
  const [manifestName, otherManifestName] = entryNames.filter((entryName) =>
    `/${entryName}`.endsWith(`/${MANIFEST_ENTRY_NAME}`),
  );
  if (!manifestName) throw new BackupError('notBackup');
  if (otherManifestName) throw new BackupError('multipleBackups');
  return manifestName.slice(0, -MANIFEST_ENTRY_NAME.length);
}

/** Validates every record and photo in `file`, which must stay open for `readPhoto`. */
export async function readBackup(file: ReadableFile, control: TaskControl): Promise<Backup> {
  const entryReaders = await readArchiveEntries(file);
  const rootDirectory = findRootDirectory([...entryReaders.keys()]);

  async function readBytes(entryName: string): Promise<Uint8Array<ArrayBuffer>> {
    const readEntry = entryReaders.get(rootDirectory + entryName);
    if (!readEntry) throw new BackupError('entryMissing', { entryName });
    return readEntry();
  }

  async function readJson<T>(entryName: string, schema: v.GenericSchema<T>): Promise<T> {
    const bytes = await readBytes(entryName);
    try {
      return v.parse(schema, JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)));
    } catch (cause) {
      throw new BackupError('invalidContent', { entryName, cause });
    }
  }

  const { formatVersion } = await readJson(MANIFEST_ENTRY_NAME, versionSchema);
  if (formatVersion > BACKUP_FORMAT_VERSION) throw new BackupError('newerVersion');

  const manifest = await readJson(MANIFEST_ENTRY_NAME, manifestSchema);
  const reportStep = createStepReporter(manifest.recipeBatchCount + manifest.photoCount, control);

  const recipes: Recipe[] = [];
  for (let batchIndex = 0; batchIndex < manifest.recipeBatchCount; batchIndex += 1) {
    recipes.push(...(await readJson(getRecipeEntryName(batchIndex), recipeBatchSchema)));
    await reportStep();
  }

  const missingFileNames = new Set(manifest.missingPhotoFileNames);
  const readPhoto: Backup['readPhoto'] = async (fileName) =>
    missingFileNames.has(fileName) ? undefined : readBytes(getPhotoEntryName(fileName));

  for (const fileName of getPhotoFileNames(recipes)) {
    await readPhoto(fileName);
    await reportStep();
  }
  return { ...manifest, recipes, readPhoto };
}
