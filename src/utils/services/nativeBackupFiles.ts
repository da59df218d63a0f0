import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { Platform } from 'react-native';

import { createId } from '@/utils/text/id';

import type { BackupFiles } from './BackupFiles';
import { deleteIfPresent } from './deleteIfPresent';

/** Mail apps and cloud drives label a ZIP file with any of these. */
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

/**
 * Deletes the earlier files under `directoryName` and returns a new path in it. The path is unique,
 * so that the late cleanup of a canceled task cannot delete the file of the next one.
 */
function prepareCacheFile(directoryName: string, fileName: string): File {
  deleteIfPresent(new Directory(Paths.cache, directoryName));
  const directory = new Directory(Paths.cache, directoryName, createId());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

function closeAndDelete(handle: FileHandle, file: File): void {
  try {
    handle.close();
  } finally {
    deleteIfPresent(file);
  }
}

async function transferPickedFile(pickedFile: File, destination: File): Promise<void> {
  // The iOS picker returns the app's own temporary copy, which needs no security-scoped access.
  if (Platform.OS === 'ios') return pickedFile.move(destination);

  // Android returns the content:// URI of the original. A handle on it may not be seekable, and
  // loses its descriptor to the garbage collector.
  await pickedFile.copy(destination);
  // A provider that streams through a pipe yields an empty copy and no error.
  if (destination.size < pickedFile.size) {
    throw new Error(`Copied ${destination.size} of ${pickedFile.size} bytes of ${pickedFile.uri}`);
  }
}

export const nativeBackupFiles: BackupFiles = {
  async createFile(fileName) {
    const file = prepareCacheFile('backup', fileName);
    file.create();
    // On a full disk, File.write with `append` raises an Objective-C exception on iOS and can
    // truncate silently on Android. A handle reports the failure on both.
    const handle = file.open(FileMode.WriteOnly);
    return {
      append: async (bytes) => handle.writeBytes(bytes),
      finish: async () => {
        handle.close();
        return file.uri;
      },
      discard: async () => closeAndDelete(handle, file),
    };
  },

  async pickFile() {
    const { result: pickedFile } = await File.pickFileAsync({ mimeTypes: ZIP_MIME_TYPES });
    if (!pickedFile) return undefined;

    const file = prepareCacheFile('restore', 'backup.zip');
    try {
      await transferPickedFile(pickedFile, file);
    } catch (error) {
      deleteIfPresent(file);
      throw error;
    }

    const handle = file.open(FileMode.ReadOnly);
    return {
      byteCount: file.size,
      read: async (offset, length) => {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => closeAndDelete(handle, file),
    };
  },
};
