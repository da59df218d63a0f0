import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAppDispatch } from '@/components/common/storeHooks';
import { useServices } from '@/components/common/useServices';
import { addPhoto } from '@/utils/recipes/editDraft';
import { MAX_PHOTO_COUNT } from '@/utils/recipes/recipe';
import { ignoreRejection } from '@/utils/services/ignoreRejection';
import {
  deletePhotoFiles,
  importPhoto,
  pickDraftPhotos,
  type PhotoError,
  type PhotoSource,
} from '@/utils/store/photoThunks';

import type { DraftProps } from './useRecipeDraft';

export type PhotoImport = {
  /** The number of picked images that are not yet stored. */
  pendingCount: number;
  error: PhotoError | undefined;
  addPhotos: (source: PhotoSource) => Promise<void>;
};

export function usePhotoImport({ draft, editDraft }: DraftProps, isRestored: boolean): PhotoImport {
  const dispatch = useAppDispatch();
  const { photoPicker } = useServices();
  const [pendingCount, setPendingCount] = useState(0);
  const [error, setError] = useState<PhotoError>();
  const isMounted = useRef(false);
  const isAdding = useRef(false);

  /** Imports one image at a time, because each is decoded at its full size. */
  async function importImages(pickedUris: readonly string[]): Promise<void> {
    const uris = pickedUris.slice(0, MAX_PHOTO_COUNT - draft.photos.length);
    setPendingCount(uris.length);

    for (const uri of uris) {
      const result = await dispatch(importPhoto(uri));
      if (typeof result === 'string') setError(result);
      else if (isMounted.current) editDraft((current) => addPhoto(current, result));
      else await dispatch(deletePhotoFiles([result.fileName]));
      setPendingCount((count) => count - 1);
    }
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    if (isAdding.current) return;
    isAdding.current = true;
    setError(undefined);
    // The iOS picker closes before it has downloaded an image from iCloud.
    setPendingCount(1);

    const result = await dispatch(pickDraftPhotos(draft, source));
    if (typeof result === 'string') setError(result);
    else await importImages(result);
    setPendingCount(0);
    isAdding.current = false;
  }

  const importPendingImages = useEffectEvent(() => photoPicker.getPendingUris().then(importImages));
  useEffect(() => {
    isMounted.current = true;
    if (isRestored) void ignoreRejection(importPendingImages());
    return () => {
      isMounted.current = false;
    };
  }, [isRestored]);

  return { pendingCount, error, addPhotos };
}
