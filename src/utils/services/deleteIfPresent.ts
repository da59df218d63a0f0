import type { Directory, File } from 'expo-file-system';

export function deleteIfPresent(target: File | Directory): void {
  if (target.exists) target.delete();
}
