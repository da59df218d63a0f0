import type { Photo } from '@/utils/recipes/recipe';
import { ignoreRejection } from '@/utils/services/ignoreRejection';
import { createId } from '@/utils/text/id';

import type { AppThunk } from './AppThunk';

export function createPhotoFileName(): string {
  return `${createId()}.jpg`;
}

/** Never rejects: a file that cannot be deleted only occupies space. */
export function deletePhotoFiles(fileNames: readonly string[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { photoStore }) => {
    for (const fileName of fileNames) await ignoreRejection(photoStore.deleteFile(fileName));
  };
}

/** Copies the `photos` whose files exist. On a failure it deletes the copies and rejects. */
export function copyPhotos(photos: readonly Photo[]): AppThunk<Promise<Photo[]>> {
  return async (dispatch, _getState, { photoStore }) => {
    const copies: Photo[] = [];
    try {
      for (const photo of photos) {
        if (!(await photoStore.hasFile(photo.fileName))) continue;
        const copy = { ...photo, fileName: createPhotoFileName() };
        copies.push(copy);
        await photoStore.writeBytes(copy.fileName, await photoStore.readBytes(photo.fileName));
      }
      return copies;
    } catch (error) {
      await dispatch(deletePhotoFiles(copies.map(({ fileName }) => fileName)));
      throw error;
    }
  };
}

export type PhotoError = 'denied' | 'unavailable' | 'undecodable' | 'storageFull';

export function importPhoto(sourceUri: string): AppThunk<Promise<Photo | PhotoError>> {
  return async (dispatch, _getState, { photoStore }) => {
    const fileName = createPhotoFileName();
    try {
      return (await photoStore.importPhoto(sourceUri, fileName)) ?? 'undecodable';
    } catch {
      await dispatch(deletePhotoFiles([fileName]));
      return 'storageFull';
    }
  };
}
