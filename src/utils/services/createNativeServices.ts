import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeBackupFiles } from './nativeBackupFiles';
import { nativeFileSharer } from './nativeFileSharer';
import { nativeHaptics } from './nativeHaptics';
import { nativePdfMaker } from './nativePdfMaker';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativePhotoStore } from './nativePhotoStore';
import { nativeSystemAppearance } from './nativeSystemAppearance';
import { nativeWakeLock } from './nativeWakeLock';
import type { Services } from './Services';

export function createNativeServices(): Services {
  return {
    backupFiles: nativeBackupFiles,
    fileSharer: nativeFileSharer,
    haptics: nativeHaptics,
    pdfMaker: nativePdfMaker,
    photoPicker: nativePhotoPicker,
    photoStore: nativePhotoStore,
    storage: AsyncStorage,
    systemAppearance: nativeSystemAppearance,
    wakeLock: nativeWakeLock,
  };
}
