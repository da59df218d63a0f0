import AsyncStorage from '@react-native-async-storage/async-storage';

import { createNativeDeepLinks } from './createNativeDeepLinks';
import { nativeBackupFiles } from './nativeBackupFiles';
import { nativeFileSharer } from './nativeFileSharer';
import { nativeHaptics } from './nativeHaptics';
import { nativePdfMaker } from './nativePdfMaker';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativePhotoStore } from './nativePhotoStore';
import { nativeSystemAppearance } from './nativeSystemAppearance';
import { nativeWakeLock } from './nativeWakeLock';
import type { Services } from './Services';
import type { WidgetStore } from './WidgetStore';

export function createNativeServices(widgetStore: WidgetStore): Services {
  return {
    backupFiles: nativeBackupFiles,
    deepLinks: createNativeDeepLinks(),
    fileSharer: nativeFileSharer,
    haptics: nativeHaptics,
    pdfMaker: nativePdfMaker,
    photoPicker: nativePhotoPicker,
    photoStore: nativePhotoStore,
    storage: AsyncStorage,
    systemAppearance: nativeSystemAppearance,
    wakeLock: nativeWakeLock,
    widgetStore,
  };
}
