import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { FileSharer, SharedFileType } from './FileSharer';

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const nativeFileSharer: FileSharer = {
  shareFile: (uri, fileType) => shareAsync(uri, SHARING_OPTIONS[fileType]),
};
