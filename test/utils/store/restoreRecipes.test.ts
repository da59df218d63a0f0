import {
  buildArchive,
  createDevice,
  decodeText,
  exportArchive,
  getStoredData,
  restoreArchive,
  SAMPLE_CONTENT,
  type Device,
} from '../../support/backups';
import { buildPhoto, buildRecipe } from '../../support/builders';

const OLDER_TANK = buildRecipe({
  updatedAt: 1,
  photos: [buildPhoto('front.jpg'), buildPhoto('old.jpg')],
});
const KNIGHT = buildRecipe({ id: 'knight', photos: [buildPhoto('mecha.jpg')] });

async function readPhotos({ repositories, photoStore }: Device, recipeId: string) {
  const recipe = await repositories.recipes.load(recipeId);
  return recipe?.photos.map(({ fileName }) => decodeText(photoStore.files.get(fileName)));
}

/** Replaces write number `writeIndex` with `onWrite`. A photo is left partly written. */
function interceptWrite(
  { storage, photoStore }: Device,
  writeIndex: number,
  onWrite: () => Promise<void>,
) {
  const setItem = storage.setItem.bind(storage);
  let writeCount = 0;
  const countWrite = async () => (writeCount++ === writeIndex ? onWrite() : undefined);

  storage.setItem = async (key, value) => {
    await countWrite();
    await setItem(key, value);
  };
  photoStore.writeBytes = async (fileName, bytes) => {
    photoStore.files.set(fileName, bytes.slice(0, 2));
    await countWrite();
    photoStore.files.set(fileName, bytes);
  };
}

const OLD_PHOTOS = ['tank front.jpg', 'tank old.jpg'];
const NEW_PHOTOS = ['tank front.jpg', 'tank back.jpg'];

describe.each([
  ['the paint', 0, OLD_PHOTOS],
  ['the tuning', 1, OLD_PHOTOS],
  ['the photo of an updated recipe', 2, OLD_PHOTOS],
  ['an updated recipe', 3, OLD_PHOTOS],
  ['the photo of a new recipe', 4, NEW_PHOTOS],
  ['a new recipe', 5, NEW_PHOTOS],
])('the write of %s', (_description, writeIndex, expectedPhotos) => {
  async function failRestore() {
    const device = await createDevice({ recipes: [OLDER_TANK] });
    interceptWrite(device, writeIndex, () => Promise.reject(new Error('ENOSPC')));
    await expect(restoreArchive(device, await buildArchive())).rejects.toMatchObject({
      code: 'storageFull',
    });
    return device;
  }

  /** The write never settles, so no cleanup runs, as when the process ends. */
  async function abandonRestore() {
    const [device, archive] = [await createDevice({ recipes: [OLDER_TANK] }), await buildArchive()];
    await new Promise<void>((resolve) => {
      interceptWrite(device, writeIndex, () => new Promise(() => resolve()));
      void restoreArchive(device, archive);
    });
    return device;
  }

  describe.each([
    ['fails', failRestore],
    ['never finishes', abandonRestore],
  ])('%s', (_outcome, interruptRestore) => {
    test('and each recipe is whole or absent', async () => {
      const device = await interruptRestore();

      expect(await readPhotos(device, 'tank')).toEqual(expectedPhotos);
      expect(await readPhotos(device, 'mecha')).toBeUndefined();
    });

    test('and a retry completes the restore', async () => {
      const device = await interruptRestore();

      await restoreArchive(device, await buildArchive());

      expect(getStoredData(device)).toEqual(getStoredData(await createDevice(SAMPLE_CONTENT)));
    });
  });

  test('fails and leaves no file without a recipe', async () => {
    const { photoStore } = await failRestore();

    expect([...photoStore.files.values()].map(decodeText)).toEqual(expectedPhotos);
  });
});

test('renames a photo whose file another recipe owns', async () => {
  const device = await createDevice({ recipes: [KNIGHT] });

  await restoreArchive(device, await buildArchive());

  expect(await readPhotos(device, 'knight')).toEqual(['knight mecha.jpg']);
  expect(await readPhotos(device, 'mecha')).toEqual(['mecha mecha.jpg']);
});

test('renames a photo whose file an unreadable recipe may own', async () => {
  const device = await createDevice({ recipes: [KNIGHT] });
  device.storage.values.set('recipe:knight', '{"formatVersion":2}');

  await restoreArchive(device, await buildArchive());

  expect(decodeText(device.photoStore.files.get('mecha.jpg'))).toBe('knight mecha.jpg');
  expect(await readPhotos(device, 'mecha')).toEqual(['mecha mecha.jpg']);
});

test('gives each recipe its own file when two in the backup share a photo', async () => {
  const device = await createDevice();

  await restoreArchive(
    device,
    await buildArchive({ recipes: [KNIGHT, { ...KNIGHT, id: 'copy' }] }),
  );

  expect(device.photoStore.files.size).toBe(2);
});

describe('a photo that was missing when the backup was written', () => {
  async function buildArchiveWithoutPhoto() {
    const source = await createDevice(SAMPLE_CONTENT);
    source.photoStore.files.delete('front.jpg');
    return exportArchive(source);
  }

  test('keeps its record', async () => {
    const device = await createDevice();

    await restoreArchive(device, await buildArchiveWithoutPhoto());

    expect(await readPhotos(device, 'tank')).toEqual([undefined, 'tank back.jpg']);
  });

  test('keeps the file of the stored recipe', async () => {
    const device = await createDevice({ recipes: [OLDER_TANK] });

    await restoreArchive(device, await buildArchiveWithoutPhoto());

    expect(await readPhotos(device, 'tank')).toEqual(['tank front.jpg', 'tank back.jpg']);
  });
});

test('replaces a lost photo file of a recipe that is up to date', async () => {
  const device = await createDevice(SAMPLE_CONTENT);
  device.photoStore.files.delete('back.jpg');

  await restoreArchive(device, await buildArchive());

  expect(await readPhotos(device, 'tank')).toEqual(NEW_PHOTOS);
});
