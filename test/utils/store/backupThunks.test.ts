import { createBackup, shareBackup } from '@/utils/store/backupThunks';

import { generateRecipes } from '../../../dev/samples/generateRecipes';
import { buildArchive, createDevice, extractEntries, SAMPLE_CONTENT } from '../../support/backups';

test('writes the recipes, one entry per photo, and the manifest', async () => {
  const entries = await extractEntries(await buildArchive());

  expect([...entries.keys()]).toEqual([
    'recipes/1.json',
    'photos/front.jpg',
    'photos/back.jpg',
    'photos/mecha.jpg',
    'skimdrop-backup.json',
  ]);
});

test('starts a second entry at the 101st recipe', async () => {
  const entries = await extractEntries(await buildArchive({ recipes: generateRecipes(101) }));

  expect([...entries.keys()]).toEqual(['recipes/1.json', 'recipes/2.json', 'skimdrop-backup.json']);
});

test('reports the size of the finished file', async () => {
  const { store, backupFiles } = await createDevice(SAMPLE_CONTENT);

  const { uri, byteCount } = await store.dispatch(createBackup());

  expect(backupFiles.files.get(uri)).toHaveLength(byteCount);
});

test('counts the records that it cannot read', async () => {
  const { store, storage } = await createDevice(SAMPLE_CONTENT);
  storage.values.set('recipe:mecha', '{');
  storage.values.set('paint:craft', '{');

  expect(await store.dispatch(createBackup())).toMatchObject({
    recipeCount: 1,
    manifest: { unreadableRecipeCount: 1, unreadablePaintCount: 1 },
  });
});

test('lists the photo files that are missing', async () => {
  const { store, photoStore } = await createDevice(SAMPLE_CONTENT);
  photoStore.files.delete('back.jpg');

  const { manifest } = await store.dispatch(createBackup());

  expect(manifest.missingPhotoFileNames).toEqual(['back.jpg']);
});

test('rejects instead of writing an empty backup when no recipe can be read', async () => {
  const { store, storage } = await createDevice(SAMPLE_CONTENT);
  storage.rejectReads('recipe:');

  await expect(store.dispatch(createBackup())).rejects.toMatchObject({ code: 'storageUnreadable' });
});

// Each of the 5 entries appends a header and its data, and the central directory appends twice.
test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11])(
  'discards the file when the disk fills after %d appends',
  async (appendCount) => {
    const { store, backupFiles } = await createDevice(SAMPLE_CONTENT);
    backupFiles.maxAppendCount = appendCount;

    await expect(store.dispatch(createBackup())).rejects.toMatchObject({ code: 'storageFull' });
    expect(backupFiles).toMatchObject({ files: new Map(), openFileCount: 0 });
  },
);

test('reads no further photo after a cancel', async () => {
  const { store, photoStore } = await createDevice(SAMPLE_CONTENT);
  const controller = new AbortController();
  const readBytes = jest.spyOn(photoStore, 'readBytes').mockImplementationOnce(async () => {
    controller.abort();
    return Uint8Array.of(1);
  });

  const result = store.dispatch(createBackup({ signal: controller.signal }));

  await expect(result).rejects.toMatchObject({ code: 'canceled' });
  expect(readBytes.mock.calls).toEqual([['front.jpg']]);
});

test('refuses a photo that a restore would refuse', async () => {
  const { store, photoStore } = await createDevice(SAMPLE_CONTENT);
  photoStore.files.set('back.jpg', new Uint8Array(50_000_001));

  await expect(store.dispatch(createBackup())).rejects.toMatchObject({
    code: 'entryTooLarge',
    entryName: 'photos/back.jpg',
  });
});

test('records no backup date when the share sheet fails to open', async () => {
  const { store, fileSharer } = await createDevice();
  jest.spyOn(fileSharer, 'shareFile').mockRejectedValue(new Error('No activity'));
  const backup = await store.dispatch(createBackup());

  await expect(store.dispatch(shareBackup(backup))).rejects.toThrow('No activity');
  expect(store.getState().history.lastBackupAt).toBeUndefined();
});
