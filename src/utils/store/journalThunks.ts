import { getFileNames } from '@/utils/recipes/getFileNames';
import { createJournalEntry, type JournalEntry } from '@/utils/recipes/journalEntry';
import type { Recipe } from '@/utils/recipes/recipe';
import { ignoreRejection } from '@/utils/services/ignoreRejection';

import type { AppThunk } from './AppThunk';
import {
  journalLoaded,
  journalLoadFailed,
  journalLoadStarted,
  recipeDeleted,
  selectJournalStatus,
} from './journalSlice';
import { deletePhotoFiles } from './photoThunks';

export function loadJournal(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repositories }) => {
    if (selectJournalStatus(getState()) === 'loading') return;

    dispatch(journalLoadStarted());
    try {
      const entries: JournalEntry[] = [];
      const unreadableIds = await repositories.recipes.visitAll((recipe) => {
        entries.push(createJournalEntry(recipe));
      });
      // Immer would traverse and freeze every recipe of an array that is not already frozen.
      const loadedEntries = Object.freeze(entries);
      dispatch(journalLoaded({ loadedEntries, unreadableCount: unreadableIds.length }));
    } catch {
      dispatch(journalLoadFailed());
    }
  };
}

export function deleteRecipe(recipe: Recipe): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repositories }) => {
    await repositories.recipes.remove(recipe.id);
    dispatch(recipeDeleted(recipe));
    // A draft that remains from a failed cleanup would reopen as a new recipe.
    await ignoreRejection(repositories.drafts.remove(recipe.id));
    await dispatch(deletePhotoFiles(getFileNames(recipe.photos)));
  };
}
