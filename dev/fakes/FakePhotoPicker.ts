import type { PhotoPicker } from '@/utils/services/PhotoPicker';

export class FakePhotoPicker implements PhotoPicker {
  cameraResult: string[] | 'denied' = ['file:///camera/shot.jpg'];
  libraryUris = ['file:///library/image.jpg'];
  pendingUris: string[] = [];
  hasOpenedSettings = false;

  async takePhoto(): Promise<string[] | 'denied'> {
    return this.cameraResult;
  }

  /** Ignores the count limit, as some Android pickers do. */
  async pickPhotos(): Promise<string[]> {
    return this.libraryUris;
  }

  async getPendingUris(): Promise<string[]> {
    return this.pendingUris.splice(0);
  }

  async openPermissionSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }
}
