import { configureStore } from '@reduxjs/toolkit';
import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipWriter,
  type ZipWriterConstructorOptions,
} from '@zip.js/zip.js/lib/zip-core-native.js';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readArchiveEntries } from '@/utils/backup/readArchiveEntries';
import type { TaskControl } from '@/utils/backup/taskControl';
import { ZIP_RUNTIME_OPTIONS } from '@/utils/backup/zipOptions';
import type { CustomPaint } from '@/utils/paints/paint';
import type { Tuning } from '@/utils/paints/tuning';
import type { Recipe } from '@/utils/recipes/recipe';
import { createRepositories } from '@/utils/storage/createRepositories';
import { createBackup } from '@/utils/store/backupThunks';
import { openBackup, restoreBackup } from '@/utils/store/restoreThunks';
import { rootReducer } from '@/utils/store/rootReducer';

import { buildCustomPaint, buildPhoto, buildRecipe } from './builders';
import { FakeServices } from '../../dev/fakes/FakeServices';

type Content = { recipes?: Recipe[]; customPaints?: CustomPaint[]; tunings?: Tuning[] };
type Bytes = Uint8Array<ArrayBuffer>;

export type Device = Awaited<ReturnType<typeof createDevice>>;

export const encodeText = (text: string) => Uint8Array.from(Buffer.from(text));
export const decodeText = (bytes?: Uint8Array) => bytes && Buffer.from(bytes).toString();

export const TUNING = { id: 'citadel-base', correctionFactor: 1.2, viscosity: 2, updatedAt: 5 };

export const SAMPLE_CONTENT = {
  recipes: [
    buildRecipe({ id: 'tank', photos: [buildPhoto('front.jpg'), buildPhoto('back.jpg')] }),
    buildRecipe({ id: 'mecha', name: 'ガンダム Jäger', photos: [buildPhoto('mecha.jpg')] }),
  ],
  customPaints: [buildCustomPaint()],
  tunings: [TUNING],
};

/** Returns a store whose storage holds `content`. Each photo file contains "<recipe id> <file name>". */
export async function createDevice({
  recipes = [],
  customPaints = [],
  tunings = [],
}: Content = {}) {
  const services = new FakeServices();
  const repositories = createRepositories(services.storage);
  for (const paint of customPaints) await repositories.customPaints.save(paint);
  for (const tuning of tunings) await repositories.tunings.save(tuning);
  for (const recipe of recipes) {
    await repositories.recipes.save(recipe);
    for (const { fileName } of recipe.photos) {
      await services.photoStore.writeBytes(fileName, encodeText(`${recipe.id} ${fileName}`));
    }
  }

  // The app's own store starts timers for persistence and the widget, which would outlive a test.
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, repositories } },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  services.storage.writtenKeys.length = 0;
  return { ...services, repositories, store };
}

/** Returns the stored records and the photo files. */
export function getStoredData({ storage, photoStore }: Device) {
  return {
    records: Object.fromEntries(storage.values),
    photos: Object.fromEntries(photoStore.files),
  };
}

export async function exportArchive({ store, backupFiles }: Device) {
  const { uri } = await store.dispatch(createBackup());
  return backupFiles.files.get(uri)!;
}

export async function buildArchive(content: Content = SAMPLE_CONTENT) {
  return exportArchive(await createDevice(content));
}

export async function openArchive({ store, backupFiles }: Device, archive: Bytes) {
  backupFiles.pickedBytes = archive;
  return (await store.dispatch(openBackup()))!;
}

export async function restoreArchive(device: Device, archive: Bytes, control?: TaskControl) {
  const { backup, close } = await openArchive(device, archive);
  return device.store.dispatch(restoreBackup(backup, control)).finally(close);
}

export async function extractEntries(archive: Bytes) {
  const { backupFiles } = new FakeServices();
  backupFiles.pickedBytes = archive;
  const entries = new Map<string, Uint8Array>();
  for (const [entryName, readEntry] of await readArchiveEntries((await backupFiles.pickFile())!)) {
    entries.set(entryName, await readEntry());
  }
  return entries;
}

/** Deflates `entries` into an archive, as a desktop ZIP tool does. */
export async function compressEntries(
  entries: Iterable<readonly [string, Uint8Array]>,
  options: ZipWriterConstructorOptions = {},
) {
  const zipWriter = new ZipWriter(new Uint8ArrayWriter(), { ...ZIP_RUNTIME_OPTIONS, ...options });
  for (const [name, bytes] of entries) await zipWriter.add(name, new Uint8ArrayReader(bytes));
  return zipWriter.close();
}

/** Returns a format 1 backup with two recipes, three photos, a custom paint and a tuning. */
export function readFixtureArchive() {
  return Uint8Array.from(readFileSync(join(__dirname, '../fixtures/backup-format-1.zip')));
}
