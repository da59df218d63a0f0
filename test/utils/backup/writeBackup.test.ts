import { writeBackup } from '@/utils/backup/writeBackup';
import { DEFAULT_SETTINGS } from '@/utils/settings/settings';

import { FakeBackupFiles } from '../../../dev/fakes/FakeBackupFiles';
import { buildArchive, extractEntries } from '../../support/backups';
import {
  buildInput,
  buildLayer,
  buildPhoto,
  buildRecipe,
  buildSnapshot,
} from '../../support/builders';

test('refuses more than 65,535 entries before it reads a photo', async () => {
  const recipes = Array.from({ length: 11_000 }, (_, index) =>
    buildRecipe({ photos: [...'abcdef'].map((suffix) => buildPhoto(`${index}${suffix}.jpg`)) }),
  );
  const source = {
    recipes,
    customPaints: [],
    tunings: [],
    settings: DEFAULT_SETTINGS,
    createdAt: 0,
    unreadableRecipeCount: 0,
    unreadablePaintCount: 0,
    readPhoto: jest.fn(),
  };
  const file = await new FakeBackupFiles().createFile('backup.zip');

  await expect(writeBackup(file, source, {})).rejects.toMatchObject({ code: 'tooManyEntries' });
  expect(source.readPhoto).not.toHaveBeenCalled();
});

test('encodes the largest recipe in less than a hundredth of the entry size limit', async () => {
  // JSON escapes a control character as 6 bytes.
  const createText = (length: number) => '\u0001'.repeat(length);
  const layer = buildLayer({
    id: 'x'.repeat(64),
    label: createText(60),
    colors: Array(6).fill({ name: createText(40), swatch: '#FFFFFF', parts: 20 }),
    input: buildInput({
      paintSnapshot: buildSnapshot({ brand: createText(40), line: createText(40) }),
    }),
  });
  const recipe = buildRecipe({
    name: createText(60),
    notes: createText(5000),
    layers: Array(50).fill(layer),
  });

  const entries = await extractEntries(await buildArchive({ recipes: [recipe] }));

  expect(entries.get('recipes/1.json')?.length).toBeLessThan(500_000);
});
