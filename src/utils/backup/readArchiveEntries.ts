import {
  configure,
  Reader,
  Uint8ArrayWriter,
  ZipReader,
  type FileEntry,
} from '@zip.js/zip.js/lib/zip-core-native.js';

import type { ReadableFile } from '@/utils/services/BackupFiles';

import { BackupError, convertToBackupError, rethrowAs } from './BackupError';
import { MAX_ENTRY_BYTE_COUNT } from './backupFormat';
import { InflateStream } from './InflateStream';
import { ZIP_RUNTIME_OPTIONS } from './zipOptions';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Stored and Deflate. */
const COMPRESSION_METHODS = [0, 8];

configure({ DecompressionStreamZlib: InflateStream });

/** Reads the content of one entry and verifies its CRC-32. */
export type EntryReader = () => Promise<Uint8Array<ArrayBuffer>>;

class RandomAccessReader extends Reader<ReadableFile> {
  private readonly file: ReadableFile;

  constructor(file: ReadableFile) {
    super(file);
    this.file = file;
    this.size = file.byteCount;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    const availableLength = Math.min(length, this.size - offset);
    // A damaged header can ask for any range.
    if (offset < 0 || availableLength < 0 || availableLength > MAX_ENTRY_BYTE_COUNT) {
      throw new BackupError('damaged');
    }
    return this.file.read(offset, availableLength).catch(rethrowAs('fileUnreadable'));
  }
}

async function hasZipSignature(reader: RandomAccessReader): Promise<boolean> {
  const bytes = await reader.readUint8Array(0, ZIP_SIGNATURE.length);
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

async function readEntry(entry: FileEntry): Promise<Uint8Array<ArrayBuffer>> {
  const entryName = entry.filename;
  if (entry.encrypted) throw new BackupError('encrypted', { entryName });
  if (!COMPRESSION_METHODS.includes(entry.compressionMethod)) {
    throw new BackupError('unsupportedCompression', { entryName });
  }
  // zip.js stops inflating an entry that exceeds its declared size.
  if (entry.uncompressedSize > MAX_ENTRY_BYTE_COUNT) {
    throw new BackupError('entryTooLarge', { entryName });
  }

  try {
    return await entry.getData(new Uint8ArrayWriter(), { checkSignature: true });
  } catch (cause) {
    throw cause instanceof BackupError ? cause : new BackupError('damaged', { entryName, cause });
  }
}

/** Reads the central directory of `file`, and returns a reader for each entry name. */
export async function readArchiveEntries(file: ReadableFile): Promise<Map<string, EntryReader>> {
  const reader = new RandomAccessReader(file);
  try {
    const entryReaders = new Map<string, EntryReader>();
    for (const entry of await new ZipReader(reader, ZIP_RUNTIME_OPTIONS).getEntries()) {
      // Windows PowerShell separates directories with backslashes.
      const entryName = entry.filename.replaceAll('\\', '/');
      if (!entry.directory) entryReaders.set(entryName, () => readEntry(entry));
    }
    return entryReaders;
  } catch (error) {
    throw convertToBackupError(error, (await hasZipSignature(reader)) ? 'truncated' : 'notBackup');
  }
}
