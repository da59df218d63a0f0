import { createJournalEntry, searchEntries, sortEntries } from '@/utils/recipes/journalEntry';

import { buildLayer, buildRecipe } from '../../support/builders';

function getNames(entries) {
  return entries.map(({ recipe }) => recipe.name);
}

test.each([
  ['name', 'desert'],
  ['notes', 'putty'],
  ['paint', 'reaper master'],
  ['color', 'xf52'],
  ['layer label', 'turret'],
])('finds a recipe by its %s', (_field, query) => {
  const layer = buildLayer({
    label: 'Turret',
    colors: [{ name: 'XF-52', swatch: '#7B5C3A', parts: 1 }],
  });
  const entry = createJournalEntry(buildRecipe({ notes: 'Mask with putty', layers: [layer] }));

  expect(getNames(searchEntries([entry], query))).toEqual(['Desert tank']);
});

test('sorts names regardless of case and accents, with numbers by value', () => {
  const entries = ['Tank 10', 'zeppelin', 'Tank 2', 'Élite', 'armor'].map((name) =>
    createJournalEntry(buildRecipe({ name })),
  );

  expect(getNames(sortEntries(entries, 'name'))).toEqual([
    'armor',
    'Élite',
    'Tank 2',
    'Tank 10',
    'zeppelin',
  ]);
});

test('does not match across two words of the notes', () => {
  const entry = createJournalEntry(buildRecipe({ notes: 'Unmask before drying' }));

  expect(searchEntries([entry], 'red')).toEqual([]);
});
