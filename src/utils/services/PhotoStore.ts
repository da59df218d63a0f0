import type { Photo } from '@/utils/recipes/recipe';

/** The photo directory. Every method that reads rejects if the file is missing. */
export type PhotoStore = {
  /**
   * Re-encodes the image at `sourceUri` as a JPEG named `fileName`, which removes its GPS tags.
   * Resolves to `undefined` if the image cannot be decoded, and rejects if the write fails.
   */
  importPhoto(sourceUri: string, fileName: string): Promise<Photo | undefined>;
  getUri(fileName: string): string;
  hasFile(fileName: string): Promise<boolean>;
  readBytes(fileName: string): Promise<Uint8Array<ArrayBuffer>>;
  readBase64(fileName: string): Promise<string>;
  writeBytes(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Resolves if the file is already missing. */
  deleteFile(fileName: string): Promise<void>;
  getTotalByteCount(): Promise<number>;
};
