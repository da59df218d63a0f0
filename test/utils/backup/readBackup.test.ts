import * as fc from 'fast-check';

import {
  buildArchive,
  compressEntries,
  createDevice,
  decodeText,
  encodeText,
  extractEntries,
  getStoredData,
  openArchive,
  restoreArchive,
  SAMPLE_CONTENT,
} from '../../support/backups';

type Entry = readonly [name: string, bytes: Uint8Array];

let archive: Uint8Array<ArrayBuffer>;
let entries: Map<string, Uint8Array>;

beforeEach(async () => {
  archive = await buildArchive();
  entries = await extractEntries(archive);
});

async function getOpenError(bytes: Uint8Array<ArrayBuffer>) {
  return openArchive(await createDevice(), bytes).then(
    () => undefined,
    ({ code, entryName }) => ({ code, entryName }),
  );
}

function replaceText(entryName: string, text: string, replacement: string) {
  entries.set(
    entryName,
    encodeText(decodeText(entries.get(entryName))!.replace(text, replacement)),
  );
}

describe('a backup that was extracted and compressed again', () => {
  const formatAsNotepad = (bytes: Uint8Array) =>
    encodeText(
      `\uFEFF${JSON.stringify(JSON.parse(decodeText(bytes)!), null, 2)}`.replaceAll('\n', '\r\n'),
    );

  test.each<[string, (entry: Entry) => Entry[]]>([
    ['deflated entries', (entry) => [entry]],
    ['a wrapping directory', ([name, bytes]) => [[`Sicherung für Jörg/${name}`, bytes]]],
    ['backslashes', ([name, bytes]) => [[`backup/${name}`.replaceAll('/', '\\'), bytes]]],
    [
      'macOS resource forks',
      ([name, bytes]) => [
        [`__MACOSX/${name.replace(/[^/]+$/, '._$&')}`, Uint8Array.of(0, 5, 22, 7)],
        [name, bytes],
      ],
    ],
    [
      'a BOM and CRLF',
      ([name, bytes]) => [[name, name.endsWith('.json') ? formatAsNotepad(bytes) : bytes]],
    ],
  ])('restores the same data with %s', async (_description, convertEntry) => {
    const device = await createDevice();

    await restoreArchive(device, await compressEntries([...entries].flatMap(convertEntry)));

    expect(getStoredData(device)).toEqual(getStoredData(await createDevice(SAMPLE_CONTENT)));
  });

  test('writes no file for an entry that no recipe refers to', async () => {
    const device = await createDevice();
    entries
      .set('photos/../../outside.jpg', Uint8Array.of(1))
      .set('photos/extra.jpg', Uint8Array.of(1));

    await restoreArchive(device, await compressEntries(entries));

    expect([...device.photoStore.files.keys()]).toEqual(['front.jpg', 'back.jpg', 'mecha.jpg']);
  });

  test('is refused with a password', async () => {
    const error = await getOpenError(await compressEntries(entries, { password: 'secret' }));

    expect(error?.code).toBe('encrypted');
  });

  test('is refused without one of its photos', async () => {
    entries.delete('photos/back.jpg');

    expect(await getOpenError(await compressEntries(entries))).toEqual({
      code: 'entryMissing',
      entryName: 'photos/back.jpg',
    });
  });

  test('is refused together with a second backup', async () => {
    entries.set('older/skimdrop-backup.json', encodeText('{}'));

    expect(await getOpenError(await compressEntries(entries))).toEqual({ code: 'multipleBackups' });
  });

  test('is refused with JSON that is not UTF-8', async () => {
    entries.set(
      'recipes/1.json',
      Buffer.from(decodeText(entries.get('recipes/1.json'))!, 'latin1'),
    );

    expect(await getOpenError(await compressEntries(entries))).toEqual({
      code: 'invalidContent',
      entryName: 'recipes/1.json',
    });
  });
});

test.each([
  ['an empty file', async () => new Uint8Array()],
  ['a PDF', async () => encodeText('%PDF-1.7 '.repeat(20))],
  ['another ZIP', () => compressEntries([['notes.txt', encodeText('Primer')]])],
])('refuses %s as not a backup', async (_description, createBytes) => {
  expect(await getOpenError(await createBytes())).toEqual({ code: 'notBackup' });
});

test('refuses a newer format version, whatever else its manifest holds', async () => {
  entries.set('skimdrop-backup.json', encodeText('{"formatVersion":2}'));

  expect(await getOpenError(await compressEntries(entries))).toEqual({ code: 'newerVersion' });
});

test('refuses a photo file name that leaves the photo directory', async () => {
  replaceText('recipes/1.json', 'front.jpg', '../front.jpg');

  expect((await getOpenError(await compressEntries(entries)))?.code).toBe('invalidContent');
});

test('names the photo that fails its CRC-32', async () => {
  archive[Buffer.from(archive).indexOf('tank back.jpg')] ^= 1;

  expect(await getOpenError(archive)).toEqual({ code: 'damaged', entryName: 'photos/back.jpg' });
});

test('refuses deflated data that ends before its entry does', async () => {
  archive = await compressEntries(entries, { extendedTimestamp: false });
  const emptyFinalBlock = [0x03, 0x00];
  archive.set(emptyFinalBlock, 30 + 'recipes/1.json'.length);

  expect(await getOpenError(archive)).toEqual({ code: 'damaged', entryName: 'recipes/1.json' });
});

describe('the central directory record of recipes/1.json', () => {
  const getRecord = () => new DataView(archive.buffer, Buffer.from(archive).indexOf('PK\x01\x02'));

  test('is refused with a size over 50 MB', async () => {
    getRecord().setUint32(24, 50_000_001, true);

    expect(await getOpenError(archive)).toEqual({
      code: 'entryTooLarge',
      entryName: 'recipes/1.json',
    });
  });

  test('is refused with a size below that of the inflated data', async () => {
    archive = await compressEntries(entries);
    getRecord().setUint32(24, 10, true);

    expect((await getOpenError(archive))?.code).toBe('damaged');
  });

  test('is refused with the bzip2 method', async () => {
    getRecord().setUint16(10, 12, true);

    expect((await getOpenError(archive))?.code).toBe('unsupportedCompression');
  });
});

test('refuses an archive that is truncated at any length', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 4, max: archive.length - 1 }), async (length) => {
      expect(await getOpenError(archive.slice(0, length))).toEqual({ code: 'truncated' });
    }),
  );
});

test.each([0, 6])(
  'restores all or nothing when any byte changes at compression level %d',
  async (level) => {
    archive = await compressEntries(entries, { level });
    const originalData = getStoredData(await createDevice(SAMPLE_CONTENT));

    await fc.assert(
      fc.asyncProperty(
        fc.nat(archive.length - 1),
        fc.integer({ min: 1, max: 255 }),
        async (index, mask) => {
          const device = await createDevice();
          const changedArchive = archive.slice();
          changedArchive[index] ^= mask;

          const expectedData = await restoreArchive(device, changedArchive).then(
            () => originalData,
            () => ({ records: {}, photos: {} }),
          );

          expect(getStoredData(device)).toEqual(expectedData);
        },
      ),
    );
  },
);
