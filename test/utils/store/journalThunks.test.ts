import { createDraftFromRecipe } from '@/utils/recipes/recipeDraft';
import { saveRecipe } from '@/utils/store/draftThunks';
import { selectSortedEntries, selectUnreadableRecipeCount } from '@/utils/store/journalSlice';
import { deleteRecipe, loadJournal } from '@/utils/store/journalThunks';

import { generateRecipes } from '../../../dev/samples/generateRecipes';
import { buildPhoto, buildRecipe } from '../../support/builders';
import { createTestStore } from '../../support/createTestStore';

const recipe = buildRecipe({ photos: [buildPhoto()] });

function selectNames(state) {
  return selectSortedEntries(state, 'name').map((entry) => entry.recipe.name);
}

describe.each([
  ['truncated JSON', '{"formatVersion":1,"rec'],
  [
    'an invalid field',
    JSON.stringify({ formatVersion: 1, record: buildRecipe({ id: 'bad', layers: [] }) }),
  ],
  [
    'a newer format version',
    JSON.stringify({ formatVersion: 2, record: buildRecipe({ id: 'bad' }) }),
  ],
])('a record with %s', (_description, json) => {
  test('is counted as unreadable while the others load', async () => {
    const { dispatch, getState, storage } = await createTestStore([recipe]);
    storage.values.set('recipe:bad', json);

    await dispatch(loadJournal());

    expect(selectNames(getState())).toEqual(['Desert tank']);
    expect(selectUnreadableRecipeCount(getState())).toBe(1);
  });

  test('stays in storage', async () => {
    const { dispatch, storage } = await createTestStore([recipe]);
    storage.values.set('recipe:bad', json);

    await dispatch(loadJournal());

    expect(storage.values.get('recipe:bad')).toBe(json);
  });
});

test('loads the rest of a batch in which one read is rejected', async () => {
  const { dispatch, getState, storage } = await createTestStore([
    recipe,
    buildRecipe({ id: 'ship', name: 'Ship' }),
  ]);
  storage.rejectReads('recipe:ship');

  await dispatch(loadJournal());

  expect(selectNames(getState())).toEqual(['Desert tank']);
});

test('loads a journal of several batches', async () => {
  const { dispatch, getState } = await createTestStore(generateRecipes(401));

  await dispatch(loadJournal());

  expect(selectNames(getState())).toHaveLength(401);
});

test('keeps a save that completes during the load', async () => {
  const { dispatch, getState, storage } = await createTestStore([recipe]);
  const staleEntries = await storage.multiGet(['recipe:tank']);
  jest.spyOn(storage, 'multiGet').mockImplementation(async () => {
    await dispatch(saveRecipe({ ...createDraftFromRecipe(recipe), name: 'Winter tank' }));
    return staleEntries;
  });

  await dispatch(loadJournal());

  expect(selectNames(getState())).toEqual(['Winter tank']);
});

test('deletes the photo files of a deleted recipe', async () => {
  const { dispatch, photoStore } = await createTestStore([recipe]);

  await dispatch(deleteRecipe(recipe));

  expect(photoStore.files.size).toBe(0);
});

test('keeps the photo files when the record cannot be removed', async () => {
  const { dispatch, photoStore, storage } = await createTestStore([recipe]);
  storage.rejectRemovals();

  await expect(dispatch(deleteRecipe(recipe))).rejects.toThrow('rejected operation "remove"');

  expect([...photoStore.files.keys()]).toEqual(['tank.jpg']);
});
