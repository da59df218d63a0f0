import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  createJournalEntry,
  findInsertionIndex,
  sortEntries,
  type JournalEntry,
} from '@/utils/recipes/journalEntry';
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

const selectLoadedEntries = (journal: JournalState): readonly JournalEntry[] =>
  journal.loadedEntries;
const selectSavedEntries = (journal: JournalState): JournalEntry[] => journal.savedEntries;
const selectDeletedIds = (journal: JournalState): string[] => journal.deletedIds;
const selectSort = (_journal: JournalState, sort: JournalSort): JournalSort => sort;

// These two do not depend on the changes, so a save does not traverse the journal again.
const selectSortedLoadedEntries = createSelector([selectLoadedEntries, selectSort], sortEntries);
const selectLoadedEntriesById = createSelector(
  [selectLoadedEntries],
  (entries) => new Map(entries.map((entry) => [entry.id, entry])),
);

const selectSortedCurrentEntries = createSelector(
  [
    selectSortedLoadedEntries,
    selectLoadedEntriesById,
    selectSavedEntries,
    selectDeletedIds,
    selectSort,
  ],
  (sortedEntries, entriesById, savedEntries, deletedIds, sort) => {
    const entries = sortedEntries.slice();
    for (const changedId of new Set([...savedEntries.map(({ id }) => id), ...deletedIds])) {
      const staleEntry = entriesById.get(changedId);
      if (staleEntry) entries.splice(entries.indexOf(staleEntry), 1);
    }
    for (const entry of savedEntries) {
      entries.splice(findInsertionIndex(entries, entry, sort), 0, entry);
    }
    return entries;
  },
);

function findRecipe(journal: JournalState, recipeId: string): Recipe | undefined {
  const savedEntry = journal.savedEntries.find(({ id }) => id === recipeId);
  if (savedEntry) return savedEntry.recipe;
  if (journal.deletedIds.includes(recipeId)) return undefined;
  return selectLoadedEntriesById(journal).get(recipeId)?.recipe;
}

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
    recipeDeleted(journal, { payload: { id: recipeId } }: PayloadAction<Recipe>) {
      journal.savedEntries = removeRecord(journal.savedEntries, recipeId);
      journal.deletedIds.push(recipeId);
    },
  },
  selectors: {
    selectJournalStatus: ({ status }) => status,
    selectUnreadableRecipeCount: ({ unreadableCount }) => unreadableCount,
    selectHasRecipes: ({ loadedEntries, savedEntries, deletedIds }) =>
      savedEntries.length > 0 || loadedEntries.some(({ id }) => !deletedIds.includes(id)),
    selectSortedEntries: selectSortedCurrentEntries,
    selectRecipe: findRecipe,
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
