import type { BackupFiles, ReadableFile, WritableFile } from '@/utils/services/BackupFiles';

export class FakeBackupFiles implements BackupFiles {
  /** The finished files, by URI. */
  readonly files = new Map<string, Uint8Array<ArrayBuffer>>();
  /** The content of the file that the picker returns. `undefined` cancels the picker. */
  pickedBytes?: Uint8Array<ArrayBuffer>;
  /** A file rejects `append` once it has accepted this many calls. */
  maxAppendCount = Infinity;
  openFileCount = 0;

  async createFile(fileName: string): Promise<WritableFile> {
    const uri = `file:///cache/${fileName}`;
    const chunks: Uint8Array[] = [];
    this.openFileCount += 1;
    return {
      append: async (bytes) => {
        if (chunks.length >= this.maxAppendCount) {
          throw new Error(`FakeBackupFiles reached maxAppendCount ${this.maxAppendCount}`);
        }
        chunks.push(bytes.slice());
      },
      finish: async () => {
        this.openFileCount -= 1;
        this.files.set(uri, new Uint8Array(Buffer.concat(chunks)));
        return uri;
      },
      discard: async () => {
        this.openFileCount -= 1;
      },
    };
  }

  async pickFile(): Promise<ReadableFile | undefined> {
    const bytes = this.pickedBytes;
    if (!bytes) return undefined;

    let isOpen = true;
    this.openFileCount += 1;
    return {
      byteCount: bytes.length,
      read: async (offset, length) => {
        if (!isOpen) throw new Error('FakeBackupFiles cannot read a closed file');
        return bytes.slice(offset, offset + length);
      },
      close: async () => {
        isOpen = false;
        this.openFileCount -= 1;
      },
    };
  }
}
