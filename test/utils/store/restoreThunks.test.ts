import * as fc from 'fast-check';

import { findBuiltInPaint } from '@/utils/paints/paintCatalog';
import { DEFAULT_SETTINGS } from '@/utils/settings/settings';
import { mixLoaded, selectMixInput } from '@/utils/store/calculatorSlice';
import { loadJournal } from '@/utils/store/journalThunks';
import { settingsRestored } from '@/utils/store/settingsSlice';

import { setupArbitrary } from '../../support/arbitraries';
import {
  buildArchive,
  createDevice,
  encodeText,
  exportArchive,
  getStoredData,
  openArchive,
  restoreArchive,
  SAMPLE_CONTENT,
  TUNING,
} from '../../support/backups';
import {
  buildCustomPaint,
  buildInput,
  buildLayer,
  buildPhoto,
  buildRecipe,
} from '../../support/builders';

describe('into an empty app', () => {
  test('restores any recipe and photo identically', async () => {
    const notesArbitrary = fc.string({ unit: 'binary' });
    const property = fc.asyncProperty(
      setupArbitrary,
      notesArbitrary,
      fc.uint8Array(),
      async (input, notes, bytes) => {
        const recipe = buildRecipe({
          notes,
          layers: [buildLayer({ input })],
          photos: [buildPhoto()],
        });
        const source = await createDevice({ recipes: [recipe] });
        source.photoStore.files.set('tank.jpg', bytes);
        const target = await createDevice();

        await restoreArchive(target, await exportArchive(source));

        expect(getStoredData(target)).toEqual(getStoredData(source));
      },
    );
    await fc.assert(property, { numRuns: 50 });
  });

  test.each([
    ['a data descriptor signature', async () => Uint8Array.of(1, 0x50, 0x4b, 0x07, 0x08, 2, 3)],
    ['a whole archive', () => buildArchive({})],
  ])('restores a photo that contains %s', async (_description, createBytes) => {
    const source = await createDevice(SAMPLE_CONTENT);
    source.photoStore.files.set('mecha.jpg', await createBytes());
    const target = await createDevice();

    await restoreArchive(target, await exportArchive(source));

    expect(getStoredData(target)).toEqual(getStoredData(source));
  });

  test('gives the calculator the restored tuning of its paint', async () => {
    const tuning = { ...TUNING, viscosity: findBuiltInPaint('citadel-base')!.viscosity };
    const device = await createDevice();

    await restoreArchive(device, await buildArchive({ tunings: [tuning] }));

    expect(selectMixInput(device.store.getState()).paintSnapshot.correctionFactor).toBe(1.2);
  });
});

describe('merging', () => {
  const buildVersion = (id: string, updatedAt: number) => buildRecipe({ id, updatedAt });

  test('previews the counts without writing', async () => {
    const archive = await buildArchive({
      recipes: ['a', 'b', 'c', 'd'].map((id) => buildVersion(id, 2)),
    });
    const device = await createDevice({
      recipes: [buildVersion('a', 1), buildVersion('b', 2), buildVersion('c', 3)],
    });
    const originalData = getStoredData(device);

    const { preview } = await openArchive(device, archive);

    expect(preview.recipes).toEqual({ added: 1, updated: 1, upToDate: 2, skipped: 0 });
    expect(getStoredData(device)).toEqual(originalData);
  });

  test('keeps the newest version of every recipe of any two journals', async () => {
    const journalArbitrary = fc.dictionary(
      fc.constantFrom('a', 'b', 'c'),
      fc.integer({ min: 1, max: 3 }),
    );
    const buildContent = (journal: Record<string, number>) => ({
      recipes: Object.entries(journal).map(([id, updatedAt]) =>
        buildRecipe({
          id,
          updatedAt,
          photos: [buildPhoto(`${id}.jpg`), buildPhoto(`${id}${updatedAt}.jpg`)],
        }),
      ),
    });

    const property = fc.asyncProperty(
      journalArbitrary,
      journalArbitrary,
      async (stored, backup) => {
        const merged = Object.fromEntries(
          Object.keys({ ...stored, ...backup }).map((id) => [
            id,
            Math.max(stored[id] ?? 0, backup[id] ?? 0),
          ]),
        );
        const device = await createDevice(buildContent(stored));

        await restoreArchive(device, await buildArchive(buildContent(backup)));

        expect(getStoredData(device)).toEqual(
          getStoredData(await createDevice(buildContent(merged))),
        );
      },
    );
    await fc.assert(property, { numRuns: 50 });
  });

  test('keeps a paint and a tuning that are newer than the backup', async () => {
    const archive = await buildArchive({ customPaints: [buildCustomPaint()], tunings: [TUNING] });
    const device = await createDevice({
      customPaints: [buildCustomPaint({ viscosity: 3, updatedAt: 9 })],
      tunings: [{ ...TUNING, correctionFactor: 0.9, updatedAt: 9 }],
    });
    const originalData = getStoredData(device);

    await restoreArchive(device, archive);

    expect(getStoredData(device)).toEqual(originalData);
  });

  test.each([
    [1, { pressureUnit: 'bar', updatedAt: 2 }],
    [3, { pressureUnit: 'MPa', updatedAt: 3 }],
  ])('keeps the newer settings when the stored ones date from %d', async (updatedAt, expected) => {
    const [source, target] = [await createDevice(), await createDevice()];
    source.store.dispatch(
      settingsRestored({ ...DEFAULT_SETTINGS, pressureUnit: 'bar', updatedAt: 2 }),
    );
    target.store.dispatch(
      settingsRestored({ ...DEFAULT_SETTINGS, pressureUnit: 'MPa', updatedAt }),
    );

    await restoreArchive(target, await exportArchive(source));

    expect(target.store.getState().settings).toMatchObject(expected);
  });

  test('writes nothing in a second restore', async () => {
    const [archive, device] = [await buildArchive(), await createDevice()];
    await restoreArchive(device, archive);
    device.storage.rejectWrites();
    device.photoStore.maxFileCount = 0;

    expect(await restoreArchive(device, archive)).toMatchObject({ changeCount: 0 });
  });
});

describe('a stored recipe that is unreadable', () => {
  test('is kept if it has a newer format version', async () => {
    const device = await createDevice();
    device.storage.values.set('recipe:tank', '{"formatVersion":2}');

    const summary = await restoreArchive(device, await buildArchive());

    expect(summary.recipes).toEqual({ added: 1, updated: 0, upToDate: 0, skipped: 1 });
    expect(device.storage.values.get('recipe:tank')).toBe('{"formatVersion":2}');
  });

  test('is kept if its read fails', async () => {
    const device = await createDevice({
      recipes: [buildRecipe({ updatedAt: 1 }), buildRecipe({ id: 'knight' })],
    });
    device.storage.rejectReads('recipe:tank');

    await restoreArchive(device, await buildArchive());

    expect(device.storage.writtenKeys).not.toContain('recipe:tank');
  });

  test('is replaced if it is corrupt', async () => {
    const device = await createDevice(SAMPLE_CONTENT);
    const originalData = getStoredData(device);
    device.storage.values.set('recipe:tank', '{"formatVersion":1,"rec');

    await restoreArchive(device, await buildArchive());

    expect(getStoredData(device)).toEqual(originalData);
  });
});

test('refuses to merge when storage cannot be listed', async () => {
  const device = await createDevice();
  device.storage.rejectReads();

  await expect(openArchive(device, await buildArchive())).rejects.toMatchObject({
    code: 'storageUnreadable',
  });
});

test('closes a file that it refuses', async () => {
  const device = await createDevice();

  await expect(openArchive(device, encodeText('%PDF'))).rejects.toMatchObject({
    code: 'notBackup',
  });
  expect(device.backupFiles.openFileCount).toBe(0);
});

test('reloads the paints and the journal after a cancel', async () => {
  const device = await createDevice();
  await device.store.dispatch(loadJournal());
  const controller = new AbortController();
  const control = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(restoreArchive(device, await buildArchive(), control)).rejects.toMatchObject({
    code: 'canceled',
  });
  expect(device.store.getState()).toMatchObject({
    journal: { status: 'idle' },
    paints: { customPaints: [{ id: 'craft' }], tunings: [] },
  });
});

test("keeps the calculator's mix when it restores the settings", async () => {
  const device = await createDevice();
  const input = buildInput({ totalDrops: 27, thinnerOverride: 5 });
  device.store.dispatch(mixLoaded({ input, message: 'Mix loaded' }));

  await restoreArchive(device, await buildArchive());

  expect(selectMixInput(device.store.getState())).toEqual(input);
});
