import { File, FileMode, Paths } from 'expo-file-system';

import type { BackupFiles } from './BackupFiles';

export const nativeBackupFiles: BackupFiles = {
  async createFile(fileName) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    return {
      append: async (bytes) => file.write(bytes, { append: true }),
      finish: async () => file.uri,
      discard: async () => file.delete(),
    };
  },

  async pickFile() {
    const { result: file } = await File.pickFileAsync({ multipleFiles: false });
    if (!file) return undefined;

    const handle = file.open(FileMode.ReadOnly);
    return {
      byteCount: file.size,
      read: async (offset, length) => {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },
};
