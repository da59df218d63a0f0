import { Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js/lib/zip-core-native.js';

import type { WritableFile } from '@/utils/services/BackupFiles';

import { BackupError } from './BackupError';
import { MAX_ENTRY_BYTE_COUNT } from './backupFormat';
import { ZIP_RUNTIME_OPTIONS } from './zipOptions';

export type ArchiveWriter = {
  addEntry(entryName: string, bytes: Uint8Array): Promise<void>;
  /** Writes the central directory and returns the size of the archive in bytes. */
  finish(): Promise<number>;
};

export function createArchiveWriter(file: WritableFile): ArchiveWriter {
  let byteCount = 0;
  const output = new WritableStream<Uint8Array<ArrayBuffer>>({
    write(bytes) {
      byteCount += bytes.length;
      return file.append(bytes);
    },
  });
  const zipWriter = new ZipWriter(output, {
    ...ZIP_RUNTIME_OPTIONS,
    // JPEG data does not compress, and deflate is slow in an interpreter.
    level: 0,
    // Streaming ZIP tools cannot find the end of a stored entry whose size follows its data.
    dataDescriptor: false,
    extendedTimestamp: false,
  });

  return {
    async addEntry(entryName, bytes) {
      if (bytes.length > MAX_ENTRY_BYTE_COUNT)
        throw new BackupError('entryTooLarge', { entryName });
      await zipWriter.add(entryName, new Uint8ArrayReader(bytes));
    },

    async finish() {
      await zipWriter.close();
      return byteCount;
    },
  };
}
