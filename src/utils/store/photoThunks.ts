import { getFileNames } from '@/utils/recipes/getFileNames';
import { MAX_PHOTO_COUNT, type Photo } from '@/utils/recipes/recipe';
import type { RecipeDraft } from '@/utils/recipes/recipeDraft';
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
      await dispatch(deletePhotoFiles(getFileNames(copies)));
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

export type PhotoSource = 'camera' | 'library';

/** Returns the URIs of the picked images, which are none after a cancel. */
export function pickDraftPhotos(
  draft: RecipeDraft,
  source: PhotoSource,
): AppThunk<Promise<string[] | PhotoError>> {
  return async (_dispatch, _getState, { repositories, photoPicker }) => {
    // Android can kill the process while a picker is open.
    try {
      await repositories.drafts.save({ ...draft, hasChanges: true });
    } catch {
      return 'storageFull';
    }

    try {
      return source === 'camera'
        ? await photoPicker.takePhoto()
        : await photoPicker.pickPhotos(MAX_PHOTO_COUNT - draft.photos.length);
    } catch {
      return 'unavailable';
    } finally {
      if (!draft.hasChanges) await ignoreRejection(repositories.drafts.remove(draft.id));
    }
  };
}
