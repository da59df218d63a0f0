import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { nativePhotoStore } from '@/utils/services/nativePhotoStore';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Mocks a source image of the given size whose JPEG is the bytes 1, 2, 3. */
function mockSourceImage(sourceWidth: number, sourceHeight: number) {
  let size = { width: sourceWidth, height: sourceHeight };
  const cacheFile = new File(Paths.cache, 'manipulated.jpg');
  const saveAsync = jest.fn(async () => {
    cacheFile.write('truncated');
    return { ...size, uri: cacheFile.uri, base64: 'AQID' };
  });
  const context = {
    renderAsync: jest.fn(async () => ({ ...size, saveAsync, release: jest.fn() })),
    resize: ({ width }) => {
      size = { width, height: (sourceHeight * width) / sourceWidth };
      return context;
    },
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { cacheFile, context, saveAsync };
}

afterEach(() => {
  const photoDirectory = new Directory(Paths.document, 'photos');
  if (photoDirectory.exists) photoDirectory.delete();
});

test.each([
  { width: 4096, height: 3072, expected: { width: 2048, height: 1536 } },
  { width: 800, height: 600, expected: { width: 800, height: 600 } },
])(
  'imports a $width × $height image at $expected.width px wide',
  async ({ width, height, expected }) => {
    mockSourceImage(width, height);

    expect(await nativePhotoStore.importPhoto('file:///in.heic', 'a.jpg')).toEqual({
      fileName: 'a.jpg',
      ...expected,
    });
  },
);

test('encodes as JPEG at quality 0.8', async () => {
  const { saveAsync } = mockSourceImage(800, 600);

  await nativePhotoStore.importPhoto('file:///in.jpg', 'a.jpg');

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8, base64: true });
});

test('stores the encoded bytes, not the cache file', async () => {
  const { cacheFile } = mockSourceImage(800, 600);

  await nativePhotoStore.importPhoto('file:///in.jpg', 'a.jpg');

  expect([...(await nativePhotoStore.readBytes('a.jpg'))]).toEqual([1, 2, 3]);
  expect(cacheFile.exists).toBe(false);
});

test('returns undefined for an image that cannot be decoded', async () => {
  mockSourceImage(800, 600).context.renderAsync.mockRejectedValue(new Error('Decoding failed'));

  expect(await nativePhotoStore.importPhoto('file:///in.txt', 'a.jpg')).toBeUndefined();
});

test('resolves a file name against the current document directory', () => {
  expect(nativePhotoStore.getUri('a.jpg')).toBe(`${Paths.document.uri}photos/a.jpg`);
});

test('deletes a file', async () => {
  await nativePhotoStore.writeBytes('a.jpg', Uint8Array.of(1));

  await nativePhotoStore.deleteFile('a.jpg');

  expect(await nativePhotoStore.hasFile('a.jpg')).toBe(false);
});

test('resolves the deletion of a missing file', async () => {
  await expect(nativePhotoStore.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

test('measures 0 bytes before the photo directory exists', async () => {
  expect(await nativePhotoStore.getTotalByteCount()).toBe(0);
});

test('adds up the sizes of the files', async () => {
  await nativePhotoStore.writeBytes('a.jpg', new Uint8Array(10));
  await nativePhotoStore.writeBytes('b.jpg', new Uint8Array(5));

  expect(await nativePhotoStore.getTotalByteCount()).toBe(15);
});

test("deletes the picker's copy of the original", async () => {
  mockSourceImage(800, 600);
  const pickedFile = new File(Paths.cache, 'picked.heic');
  pickedFile.write('original');

  await nativePhotoStore.importPhoto(pickedFile.uri, 'a.jpg');

  expect(pickedFile.exists).toBe(false);
});
