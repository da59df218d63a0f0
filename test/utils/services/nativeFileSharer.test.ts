import { shareAsync } from 'expo-sharing';

import { nativeFileSharer } from '@/utils/services/nativeFileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test.each([
  ['pdf', 'application/pdf', 'com.adobe.pdf'],
  ['zip', 'application/zip', 'public.zip-archive'],
] as const)('shares a %s file as %s', async (fileType, mimeType, UTI) => {
  await nativeFileSharer.shareFile('file:///cache/export', fileType);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/export', { mimeType, UTI });
});
