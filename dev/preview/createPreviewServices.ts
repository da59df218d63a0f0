import type { Services } from '@/utils/services/Services';
import { entries } from 'idb-keyval';

import { browserBackupFiles } from './browserBackupFiles';
import { browserFileSharer } from './browserFileSharer';
import { browserPdfMaker } from './browserPdfMaker';
import { browserPhotoPicker } from './browserPhotoPicker';
import { BrowserPhotoStore } from './BrowserPhotoStore';
import { browserStorage } from './browserStorage';
import { FakeDeepLinks } from '../fakes/FakeDeepLinks';
import { FakeHaptics } from '../fakes/FakeHaptics';
import { FakeStorage } from '../fakes/FakeStorage';
import { FakeSystemAppearance } from '../fakes/FakeSystemAppearance';
import { FakeWakeLock } from '../fakes/FakeWakeLock';
import { FakeWidgetStore } from '../fakes/FakeWidgetStore';

/** With `isPersistent`, the data survives a reload. Otherwise it starts empty and stays in memory. */
export async function createPreviewServices(isPersistent: boolean): Promise<Services> {
  const photoBlobs = new Map(isPersistent ? await entries<string, Blob>() : []);

  return {
    backupFiles: browserBackupFiles,
    deepLinks: new FakeDeepLinks(),
    fileSharer: browserFileSharer,
    haptics: new FakeHaptics(),
    pdfMaker: browserPdfMaker,
    photoPicker: browserPhotoPicker,
    photoStore: new BrowserPhotoStore(photoBlobs, isPersistent),
    storage: isPersistent ? browserStorage : new FakeStorage(),
    systemAppearance: new FakeSystemAppearance(),
    wakeLock: new FakeWakeLock(),
    widgetStore: new FakeWidgetStore(),
  };
}
