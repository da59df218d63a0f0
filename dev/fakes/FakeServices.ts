import type { Services } from '@/utils/services/Services';

import { FakeBackupFiles } from './FakeBackupFiles';
import { FakeDeepLinks } from './FakeDeepLinks';
import { FakeFileSharer } from './FakeFileSharer';
import { FakeHaptics } from './FakeHaptics';
import { FakePdfMaker } from './FakePdfMaker';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakePhotoStore } from './FakePhotoStore';
import { FakeStorage } from './FakeStorage';
import { FakeSystemAppearance } from './FakeSystemAppearance';
import { FakeWakeLock } from './FakeWakeLock';
import { FakeWidgetStore } from './FakeWidgetStore';

/** In-memory services for tests and benchmarks. */
export class FakeServices implements Services {
  readonly backupFiles = new FakeBackupFiles();
  readonly deepLinks = new FakeDeepLinks();
  readonly fileSharer = new FakeFileSharer();
  readonly haptics = new FakeHaptics();
  readonly pdfMaker = new FakePdfMaker();
  readonly photoPicker = new FakePhotoPicker();
  readonly photoStore = new FakePhotoStore();
  readonly storage = new FakeStorage();
  readonly systemAppearance = new FakeSystemAppearance();
  readonly wakeLock = new FakeWakeLock();
  readonly widgetStore = new FakeWidgetStore();
}
