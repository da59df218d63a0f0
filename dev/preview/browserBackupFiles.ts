import type { BackupFiles } from '@/utils/services/BackupFiles';

import { createFileUrl } from './browserFileSharer';
import { pickBrowserFiles } from './pickBrowserFiles';

export const browserBackupFiles: BackupFiles = {
  async createFile(fileName) {
    const parts: Blob[] = [];
    return {
      append: async (bytes) => void parts.push(new Blob([bytes])),
      finish: async () => createFileUrl(new Blob(parts, { type: 'application/zip' }), fileName),
      discard: async () => void parts.splice(0),
    };
  },

  async pickFile() {
    const [file] = await pickBrowserFiles({ accept: '' });
    if (!file) return undefined;
    return {
      byteCount: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: async () => undefined,
    };
  },
};
