import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import type { PhotoPicker } from './PhotoPicker';

function getUris({ assets }: ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

export const nativePhotoPicker: PhotoPicker = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? getUris(await launchCameraAsync()) : 'denied';
  },

  async pickPhotos(maxCount) {
    return getUris(
      await launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: maxCount }),
    );
  },

  async getPendingUris() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? getUris(result) : [];
  },

  openPermissionSettings: () => Linking.openSettings(),
};
