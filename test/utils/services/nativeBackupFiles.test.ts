import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { nativeBackupFiles } from '@/utils/services/nativeBackupFiles';

afterEach(() => jest.restoreAllMocks());

function mockPickedFile() {
  const file = new File(Paths.document, 'picked.zip');
  file.write(Uint8Array.of(1, 2, 3, 4, 5));
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValue({ result: new File(file.uri), canceled: false });
  return file;
}

function listRestoreFiles() {
  return new Directory(Paths.cache, 'restore')
    .list()
    .flatMap(({ uri }) => new Directory(uri).list());
}

test('appends to a cache file with the given name', async () => {
  const file = await nativeBackupFiles.createFile('journal.zip');
  await file.append(Uint8Array.of(1, 2));
  await file.append(Uint8Array.of(3));

  const finishedFile = new File(await file.finish());

  expect(finishedFile.uri).toMatch(/\/cache\/backup\/\w+\/journal\.zip$/);
  expect([...(await finishedFile.bytes())]).toEqual([1, 2, 3]);
});

test('deletes the previous backup when it creates the next', async () => {
  const previousUri = await (await nativeBackupFiles.createFile('monday.zip')).finish();

  await nativeBackupFiles.createFile('tuesday.zip');

  expect(new File(previousUri).exists).toBe(false);
});

test('keeps the next backup when a canceled one of the same name is discarded late', async () => {
  const canceledFile = await nativeBackupFiles.createFile('journal.zip');
  const uri = await (await nativeBackupFiles.createFile('journal.zip')).finish();

  await canceledFile.discard();

  expect(new File(uri).exists).toBe(true);
});

test('resolves to undefined when the picker is canceled', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });

  expect(await nativeBackupFiles.pickFile()).toBeUndefined();
});

test('reads ranges of the picked file in any order', async () => {
  mockPickedFile();

  const file = (await nativeBackupFiles.pickFile())!;

  expect(file.byteCount).toBe(5);
  expect([...(await file.read(3, 2)), ...(await file.read(0, 1))]).toEqual([4, 5, 1]);
});

test("keeps the user's original on Android, and takes over the picker's copy on iOS", async () => {
  const pickedFile = mockPickedFile();

  await (await nativeBackupFiles.pickFile())?.close();

  expect(pickedFile.exists).toBe(Platform.OS === 'android');
});

test('deletes its copy of the picked file on close', async () => {
  mockPickedFile();
  const file = await nativeBackupFiles.pickFile();
  expect(listRestoreFiles()).toHaveLength(1);

  await file?.close();

  expect(listRestoreFiles()).toEqual([]);
});

test('rejects and deletes an incomplete copy on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockPickedFile();
  jest
    .spyOn(File.prototype, 'copy')
    .mockImplementation(async (destination) => destination.create());

  await expect(nativeBackupFiles.pickFile()).rejects.toThrow('Copied 0 of 5 bytes');
  expect(listRestoreFiles()).toEqual([]);
});
