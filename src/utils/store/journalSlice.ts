import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createJournalEntry, sortEntries, type JournalEntry } from '@/utils/recipes/journalEntry';
import type { Recipe } from '@/utils/recipes/recipe';
import type { JournalSort } from '@/utils/settings/settings';

import type { LoadStatus } from './LoadStatus';
import { removeRecord, upsertRecord } from './recordList';

type LoadedJournal = { loadedEntries: readonly JournalEntry[]; unreadableCount: number };

/**
 * Changes are kept apart from `loadedEntries`. A save therefore costs the same at any journal size,
 * and a load that is in progress cannot revert it.
 */
type JournalState = LoadedJournal & {
  status: LoadStatus;
  savedEntries: JournalEntry[];
  deletedIds: string[];
};

const initialState: JournalState = {
  status: 'idle',
  loadedEntries: [],
  unreadableCount: 0,
  savedEntries: [],
  deletedIds: [],
};

const selectCurrentEntries = createSelector(
  [
    (journal: JournalState) => journal.loadedEntries,
    (journal: JournalState) => journal.savedEntries,
    (journal: JournalState) => journal.deletedIds,
  ],
  (loadedEntries, savedEntries, deletedIds) => {
    const changedIds = new Set([...savedEntries.map(({ id }) => id), ...deletedIds]);
    return savedEntries.concat(loadedEntries.filter(({ id }) => !changedIds.has(id)));
  },
);

export const journalSlice = createSlice({
  name: 'journal',
  initialState,
  reducers: {
    journalLoadStarted(journal) {
      journal.status = 'loading';
    },
    journalLoaded(journal, { payload }: PayloadAction<LoadedJournal>) {
      Object.assign(journal, payload, { status: 'loaded' });
    },
    journalLoadFailed(journal) {
      journal.status = 'failed';
    },
    /** Records were written to storage directly, so the next use loads the journal again. */
    journalInvalidated: () => initialState,
    recipeSaved(journal, { payload: recipe }: PayloadAction<Recipe>) {
      journal.savedEntries = upsertRecord(journal.savedEntries, createJournalEntry(recipe));
    },
    recipeDeleted(journal, { payload: recipeId }: PayloadAction<string>) {
      journal.savedEntries = removeRecord(journal.savedEntries, recipeId);
      journal.deletedIds.push(recipeId);
    },
  },
  selectors: {
    selectJournalStatus: ({ status }) => status,
    selectUnreadableRecipeCount: ({ unreadableCount }) => unreadableCount,
    selectHasRecipes: (journal) => selectCurrentEntries(journal).length > 0,
    selectSortedEntries: createSelector(
      [selectCurrentEntries, (_journal: JournalState, sort: JournalSort) => sort],
      sortEntries,
    ),
    selectRecipe: createSelector(
      [selectCurrentEntries, (_journal: JournalState, recipeId: string) => recipeId],
      (entries, recipeId) => entries.find(({ id }) => id === recipeId)?.recipe,
    ),
  },
});

export const {
  journalLoadStarted,
  journalLoaded,
  journalLoadFailed,
  journalInvalidated,
  recipeSaved,
  recipeDeleted,
} = journalSlice.actions;
export const {
  selectJournalStatus,
  selectUnreadableRecipeCount,
  selectHasRecipes,
  selectSortedEntries,
  selectRecipe,
} = journalSlice.selectors;
