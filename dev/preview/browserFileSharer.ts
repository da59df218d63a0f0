import type { FileSharer } from '@/utils/services/FileSharer';

/** Returns an object URL that carries `fileName` in its fragment. */
export function createFileUrl(blob: Blob, fileName: string): string {
  return `${URL.createObjectURL(blob)}#${encodeURIComponent(fileName)}`;
}

/** Opens a recipe card in a new tab, and downloads a backup. */
export const browserFileSharer: FileSharer = {
  async shareFile(uri, fileType) {
    const link = Object.assign(document.createElement('a'), { href: uri });
    if (fileType === 'pdf') link.target = '_blank';
    else link.download = decodeURIComponent(link.hash.slice(1));
    link.click();
  },
};
