import type { Photo } from '@/utils/recipes/recipe';
import type { PhotoStore } from '@/utils/services/PhotoStore';

/** Holds files in memory. An imported file contains its source URI, which must end in ".jpg". */
export class FakePhotoStore implements PhotoStore {
  readonly files = new Map<string, Uint8Array<ArrayBuffer>>();
  /** Writes are rejected once the store holds this many files. */
  maxFileCount = Infinity;
  rejectsDeletions = false;

  async importPhoto(sourceUri: string, fileName: string): Promise<Photo | undefined> {
    if (!sourceUri.endsWith('.jpg')) return undefined;
    await this.writeBytes(fileName, new TextEncoder().encode(sourceUri));
    return { fileName, width: 2048, height: 1536 };
  }

  getUri(fileName: string): string {
    return `file:///photos/${fileName}`;
  }

  async hasFile(fileName: string): Promise<boolean> {
    return this.files.has(fileName);
  }

  async readBytes(fileName: string): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = this.files.get(fileName);
    if (!bytes) throw new Error(`FakePhotoStore has no file "${fileName}"`);
    return bytes;
  }

  async readBase64(fileName: string): Promise<string> {
    return Buffer.from(await this.readBytes(fileName)).toString('base64');
  }

  async writeBytes(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    if (this.files.size >= this.maxFileCount) {
      throw new Error(`FakePhotoStore reached maxFileCount ${this.maxFileCount}`);
    }
    this.files.set(fileName, bytes);
  }

  async deleteFile(fileName: string): Promise<void> {
    if (this.rejectsDeletions) throw new Error(`FakePhotoStore rejected deleting "${fileName}"`);
    this.files.delete(fileName);
  }

  async getTotalByteCount(): Promise<number> {
    return [...this.files.values()].reduce((byteCount, bytes) => byteCount + bytes.length, 0);
  }
}
