import type { PhotoPicker } from '@/utils/services/PhotoPicker';

import { pickBrowserFiles } from './pickBrowserFiles';

async function pickImageUrls(multiple: boolean): Promise<string[]> {
  const files = await pickBrowserFiles({ accept: 'image/*', multiple });
  return files.map((file) => URL.createObjectURL(file));
}

/** A file picker stands in for both the camera and the library. It needs no permission. */
export const browserPhotoPicker: PhotoPicker = {
  takePhoto: () => pickImageUrls(false),
  pickPhotos: () => pickImageUrls(true),
  getPendingUris: async () => [],
  openPermissionSettings: async () => undefined,
};
