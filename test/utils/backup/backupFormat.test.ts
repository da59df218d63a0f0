import { getBackupFileName } from '@/utils/backup/backupFormat';
import { calculateMix } from '@/utils/mix/calculateMix';

import {
  createDevice,
  readFixtureArchive,
  restoreArchive,
  type Device,
} from '../../support/backups';

test('names a backup after the local date', () => {
  expect(getBackupFileName(new Date(2027, 2, 4, 23, 59).getTime())).toBe(
    'skimdrop-backup-2027-03-04.zip',
  );
});

// Users hold files of this format. Add a fixture for a new version, and leave this one unchanged.
describe('a backup of format 1', () => {
  let device: Device;

  beforeAll(async () => {
    device = await createDevice();
    await restoreArchive(device, readFixtureArchive());
  });

  test('restores its recipes', async () => {
    const { records } = await device.repositories.recipes.loadAll();

    expect(records.map(({ name }) => name)).toEqual(['Desert tank', 'ガンダム Jäger']);
  });

  test('keeps the drops of a layer', async () => {
    const recipe = await device.repositories.recipes.load('tank');

    expect(calculateMix(recipe!.layers[0]!.input)).toMatchObject({
      paintDrops: 10,
      thinnerDrops: 10,
    });
  });

  test('restores its photos', () => {
    expect(device.photoStore.files.get('mecha.jpg')).toEqual(
      Uint8Array.of(0xff, 0xd8, 0x50, 0x4b, 0x07, 0x08, 0xff, 0xd9),
    );
  });

  test('restores its paints and settings', () => {
    expect(device.store.getState()).toMatchObject({
      paints: {
        customPaints: [{ brand: 'Acme', line: 'Craft', viscosity: 2 }],
        tunings: [{ id: 'citadel-base', correctionFactor: 1.2 }],
      },
      settings: { pressureUnit: 'bar' },
    });
  });
});
