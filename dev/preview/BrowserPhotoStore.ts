import { MAX_PHOTO_WIDTH, PHOTO_JPEG_QUALITY } from '@/utils/recipes/photoEncoding';
import type { Photo } from '@/utils/recipes/recipe';
import type { PhotoStore } from '@/utils/services/PhotoStore';
import { del, set } from 'idb-keyval';

/** An image that fails to decode, as a missing file does on a phone. */
const MISSING_FILE_URI = 'data:image/jpeg;base64,AA==';

export class BrowserPhotoStore implements PhotoStore {
  private readonly objectUrls = new WeakMap<Blob, string>();

  /** With `isPersistent`, every change to `blobs` is also made in IndexedDB. */
  constructor(
    private readonly blobs: Map<string, Blob>,
    private readonly isPersistent: boolean,
  ) {}

  async importPhoto(sourceUri: string, fileName: string): Promise<Photo | undefined> {
    const source = await (await fetch(sourceUri)).blob();
    const bitmap = await createImageBitmap(source).catch(() => undefined);
    if (!bitmap) return undefined;

    const width = Math.min(bitmap.width, MAX_PHOTO_WIDTH);
    const height = Math.ceil((bitmap.height * width) / bitmap.width);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
    await this.writeBlob(fileName, jpeg);
    return { fileName, width, height };
  }

  getUri(fileName: string): string {
    const blob = this.blobs.get(fileName);
    if (!blob) return MISSING_FILE_URI;

    const objectUrl = this.objectUrls.get(blob) ?? URL.createObjectURL(blob);
    this.objectUrls.set(blob, objectUrl);
    return objectUrl;
  }

  async hasFile(fileName: string): Promise<boolean> {
    return this.blobs.has(fileName);
  }

  async readBytes(fileName: string): Promise<Uint8Array<ArrayBuffer>> {
    const blob = this.blobs.get(fileName);
    if (!blob) throw new Error(`BrowserPhotoStore has no file "${fileName}"`);
    return new Uint8Array(await blob.arrayBuffer());
  }

  async readBase64(fileName: string): Promise<string> {
    return (await this.readBytes(fileName)).toBase64();
  }

  writeBytes(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    return this.writeBlob(fileName, new Blob([bytes], { type: 'image/jpeg' }));
  }

  async deleteFile(fileName: string): Promise<void> {
    if (this.isPersistent) await del(fileName);
    this.blobs.delete(fileName);
  }

  async getTotalByteCount(): Promise<number> {
    return [...this.blobs.values()].reduce((byteCount, blob) => byteCount + blob.size, 0);
  }

  private async writeBlob(fileName: string, blob: Blob): Promise<void> {
    if (this.isPersistent) await set(fileName, blob);
    this.blobs.set(fileName, blob);
  }
}
