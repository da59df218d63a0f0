import type { BackupFiles, ReadableFile, WritableFile } from '@/utils/services/BackupFiles';

export class FakeBackupFiles implements BackupFiles {
  /** The finished files, by URI. */
  readonly files = new Map<string, Uint8Array<ArrayBuffer>>();
  /** The content of the file that the picker returns. `undefined` cancels the picker. */
  pickedBytes?: Uint8Array<ArrayBuffer>;

  async createFile(fileName: string): Promise<WritableFile> {
    const uri = `file:///cache/${fileName}`;
    const chunks: Uint8Array[] = [];
    return {
      append: async (bytes) => void chunks.push(bytes),
      finish: async () => {
        this.files.set(uri, new Uint8Array(Buffer.concat(chunks)));
        return uri;
      },
      discard: async () => void this.files.delete(uri),
    };
  }

  async pickFile(): Promise<ReadableFile | undefined> {
    const bytes = this.pickedBytes;
    if (!bytes) return undefined;
    return {
      byteCount: bytes.length,
      read: async (offset, length) => bytes.slice(offset, offset + length),
      close: async () => undefined,
    };
  }
}
