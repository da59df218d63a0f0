import type { BackupFiles } from './BackupFiles';
import type { DeepLinks } from './DeepLinks';
import type { FileSharer } from './FileSharer';
import type { Haptics } from './Haptics';
import type { KeyValueStorage } from './KeyValueStorage';
import type { PdfMaker } from './PdfMaker';
import type { PhotoPicker } from './PhotoPicker';
import type { PhotoStore } from './PhotoStore';
import type { SystemAppearance } from './SystemAppearance';
import type { WakeLock } from './WakeLock';
import type { WidgetStore } from './WidgetStore';

/** Everything the app needs from the device. Each entry point builds one and passes it to `App`. */
export type Services = {
  backupFiles: BackupFiles;
  deepLinks: DeepLinks;
  fileSharer: FileSharer;
  haptics: Haptics;
  pdfMaker: PdfMaker;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  storage: KeyValueStorage;
  systemAppearance: SystemAppearance;
  wakeLock: WakeLock;
  widgetStore: WidgetStore;
};
