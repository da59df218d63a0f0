/** A picker returns image URIs, and an empty array after a cancel. */
export type PhotoPicker = {
  takePhoto(): Promise<string[] | 'denied'>;
  /** The system's library picker needs no permission. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Returns the images picked while Android had destroyed the activity. */
  getPendingUris(): Promise<string[]>;
  openPermissionSettings(): Promise<void>;
};
