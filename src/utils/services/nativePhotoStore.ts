import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { MAX_PHOTO_WIDTH, PHOTO_JPEG_QUALITY } from '@/utils/recipes/photoEncoding';

import { deleteIfPresent } from './deleteIfPresent';
import { ignoreRejection } from './ignoreRejection';
import type { PhotoStore } from './PhotoStore';

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName);
}

function createPhotoFile(fileName: string): File {
  const file = getPhotoFile(fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** The source is the picker's copy in the cache, at full size and with its GPS tags. */
async function deleteSourceImage(sourceUri: string): Promise<void> {
  deleteIfPresent(new File(sourceUri));
}

/** Returns the image at `MAX_PHOTO_WIDTH` or narrower, or `undefined` if it cannot be decoded. */
async function decodeImage(sourceUri: string): Promise<ImageRef | undefined> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const image = await context.renderAsync();
    // resize would upscale a narrower image.
    if (image.width <= MAX_PHOTO_WIDTH) return image;

    image.release();
    return await context.resize({ width: MAX_PHOTO_WIDTH }).renderAsync();
  } catch {
    return undefined;
  } finally {
    context.release();
  }
}

export const nativePhotoStore: PhotoStore = {
  async importPhoto(sourceUri, fileName) {
    const image = await decodeImage(sourceUri);
    await ignoreRejection(deleteSourceImage(sourceUri));
    if (!image) return undefined;

    try {
      // On a full disk, Android's saveAsync leaves a truncated file and does not reject. Writing
      // the base64 result here, instead of moving that file, reports the failure.
      const { uri, base64, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: PHOTO_JPEG_QUALITY,
        base64: true,
      });
      new File(uri).delete();
      if (!base64) throw new Error(`saveAsync returned no base64 data for "${fileName}"`);

      createPhotoFile(fileName).write(base64, { encoding: 'base64' });
      return { fileName, width, height };
    } finally {
      image.release();
    }
  },

  getUri: (fileName) => getPhotoFile(fileName).uri,
  hasFile: async (fileName) => getPhotoFile(fileName).exists,
  readBytes: (fileName) => getPhotoFile(fileName).bytes(),
  readBase64: (fileName) => getPhotoFile(fileName).base64(),

  async writeBytes(fileName, bytes) {
    // On a full disk, Android's File.write of bytes can truncate silently. A handle throws.
    const handle = createPhotoFile(fileName).open(FileMode.WriteOnly);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },

  deleteFile: async (fileName) => deleteIfPresent(getPhotoFile(fileName)),

  async getTotalByteCount() {
    const directory = getPhotoDirectory();
    return directory.exists ? (directory.size ?? 0) : 0;
  },
};
