import type { Photo } from './recipe';

export function getFileNames(photos: readonly Photo[] = []): string[] {
  return photos.map(({ fileName }) => fileName);
}
