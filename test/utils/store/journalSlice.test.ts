import * as fc from 'fast-check';

import { createJournalEntry, sortEntries } from '@/utils/recipes/journalEntry';
import {
  journalLoaded,
  recipeDeleted,
  recipeSaved,
  selectHasRecipes,
  selectRecipe,
  selectSortedEntries,
} from '@/utils/store/journalSlice';
import { rootReducer } from '@/utils/store/rootReducer';

import { buildRecipe } from '../../support/builders';

function buildState(loadedRecipes, actions) {
  const loadedEntries = loadedRecipes.map(createJournalEntry);
  return [journalLoaded({ loadedEntries, unreadableCount: 0 }), ...actions].reduce(
    rootReducer,
    undefined,
  );
}

test.each(['date', 'name'])('saved recipes are in the same %s order as loaded ones', (sort) => {
  const fields = fc.record({ name: fc.constantFrom('a', 'B', 'c 2', 'c 10'), updatedAt: fc.nat() });
  const recipeFields = fc.uniqueArray(fields, { selector: ({ updatedAt }) => updatedAt });

  fc.assert(
    fc.property(recipeFields, fc.nat(10), (allFields, loadedCount) => {
      const recipes = allFields.map((values, index) => buildRecipe({ ...values, id: `${index}` }));
      const saves = recipes.slice(loadedCount).map((recipe) => recipeSaved(recipe));

      const state = buildState(recipes.slice(0, loadedCount), saves);

      expect(selectSortedEntries(state, sort)).toEqual(
        sortEntries(recipes.map(createJournalEntry), sort),
      );
    }),
  );
});

test('a renamed recipe is listed once, at its new index', () => {
  const loadedRecipes = ['Armor', 'Mecha', 'Tank'].map((name) => buildRecipe({ id: name, name }));

  const state = buildState(loadedRecipes, [recipeSaved(buildRecipe({ id: 'Armor', name: 'Orc' }))]);

  const names = selectSortedEntries(state, 'name').map(({ recipe }) => recipe.name);
  expect(names).toEqual(['Mecha', 'Orc', 'Tank']);
});

test('a deleted recipe is not found', () => {
  const state = buildState([buildRecipe({ id: 'tank' })], [recipeDeleted(buildRecipe())]);

  expect(selectRecipe(state, 'tank')).toBeUndefined();
});

test('the journal has no recipes after its last one is deleted', () => {
  const state = buildState([buildRecipe({ id: 'tank' })], [recipeDeleted(buildRecipe())]);

  expect(selectHasRecipes(state)).toBe(false);
});
