import type { FileSharer, SharedFileType } from '@/utils/services/FileSharer';

export class FakeFileSharer implements FileSharer {
  readonly sharedFiles: { uri: string; fileType: SharedFileType }[] = [];

  async shareFile(uri: string, fileType: SharedFileType): Promise<void> {
    this.sharedFiles.push({ uri, fileType });
  }
}
