import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import * as fc from 'fast-check';

import { getCardFileName } from '@/utils/recipes/card/getCardFileName';
import { nativePdfMaker } from '@/utils/services/nativePdfMaker';
import type { PdfRequest } from '@/utils/services/PdfMaker';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

function writeCacheFile(fileName: string, content: string) {
  const file = new File(Paths.cache, fileName);
  file.write(content);
  return file.uri;
}

function createPdf(overrides: Partial<PdfRequest> = {}) {
  return nativePdfMaker.createPdf({
    html: 'card',
    pageSize: 'A4',
    fileName: 'Tank.pdf',
    ...overrides,
  });
}

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async ({ html = '' } = {}) => ({
    uri: writeCacheFile('printed.pdf', html),
    numberOfPages: 1,
  }));
});

test.each([
  ['A4', 595, 842],
  ['Letter', 612, 792],
] as const)('prints %s at %d × %d points', async (pageSize, width, height) => {
  await createPdf({ pageSize });

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: 'card',
    width,
    height,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
    textZoom: 100,
  });
});

test('percent-encodes the file name once', async () => {
  expect(await createPdf({ fileName: '50% é #2.pdf' })).toMatch(/\/50%25%20%C3%A9%20%232\.pdf$/);
});

test('any recipe name gives a URI with only the path characters of java.net.URI', async () => {
  const nameArbitrary = fc.oneof(
    fc.string({ unit: 'binary-ascii' }),
    fc.string({ unit: 'binary' }),
  );

  await fc.assert(
    fc.asyncProperty(nameArbitrary, async (name) => {
      const uri = await createPdf({ fileName: getCardFileName(name) });

      expect(uri).toMatch(/^file:([\w\-.!~*'():@&=+$,;/]|%[0-9A-F]{2})+$/);
    }),
  );
});

test('keeps an earlier export that has the same file name', async () => {
  const earlierUri = await createPdf({ html: 'earlier' });

  await createPdf({ html: 'later' });

  expect(await new File(earlierUri).text()).toBe('earlier');
});

test('rejects if printing fails', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('write failed'));

  await expect(createPdf()).rejects.toThrow('write failed');
});

test('reads each font weight from its local asset file', async () => {
  const asset = Asset.fromURI('file:///android_res/raw/poppins.ttf');
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
  jest
    .spyOn(asset, 'downloadAsync')
    .mockImplementation(async () =>
      Object.assign(asset, { localUri: writeCacheFile('poppins.ttf', 'FONT') }),
    );

  expect(await nativePdfMaker.loadFonts()).toEqual([
    { weight: 400, base64: 'Rk9OVA==' },
    { weight: 500, base64: 'Rk9OVA==' },
    { weight: 600, base64: 'Rk9OVA==' },
  ]);
});
