import { formatPaintName } from '@/utils/mix/formatMix';
import type { JournalSort } from '@/utils/settings/settings';
import {
  buildProseSearchText,
  buildSearchText,
  matchesSearchTerms,
  parseSearchTerms,
} from '@/utils/text/search';
import { compareSortKeys, createSortKey } from '@/utils/text/sortKey';

import type { Recipe } from './recipe';

/** A recipe with its text normalized once, so that searching and sorting normalize nothing. */
export type JournalEntry = { id: string; recipe: Recipe; searchText: string; nameKey: string };

export function buildRecipeSearchText(recipe: Recipe): string {
  const layerFields = recipe.layers.flatMap(({ label, input, colors }) => [
    label,
    formatPaintName(input.paintSnapshot),
    ...colors.map(({ name }) => name),
  ]);
  return `${buildSearchText([recipe.name, ...layerFields])} ${buildProseSearchText(recipe.notes)}`;
}

export function createJournalEntry(recipe: Recipe): JournalEntry {
  return {
    id: recipe.id,
    recipe,
    searchText: buildRecipeSearchText(recipe),
    nameKey: createSortKey(recipe.name),
  };
}

function compareByDate(a: JournalEntry, b: JournalEntry): number {
  return b.recipe.updatedAt - a.recipe.updatedAt;
}

function compareByName(a: JournalEntry, b: JournalEntry): number {
  return compareSortKeys(a.nameKey, b.nameKey) || compareByDate(a, b);
}

const COMPARATORS = { date: compareByDate, name: compareByName };

export function sortEntries(entries: readonly JournalEntry[], sort: JournalSort): JournalEntry[] {
  return [...entries].sort(COMPARATORS[sort]);
}

/** Returns the lowest index at which `entry` can be inserted in order, by binary search. */
export function findInsertionIndex(
  sortedEntries: readonly JournalEntry[],
  entry: JournalEntry,
  sort: JournalSort,
): number {
  let low = 0;
  let high = sortedEntries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const middleEntry = sortedEntries[middle];
    if (middleEntry && COMPARATORS[sort](middleEntry, entry) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function searchEntries(
  entries: readonly JournalEntry[],
  query: string,
): readonly JournalEntry[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return entries;
  return entries.filter(({ searchText }) => matchesSearchTerms(searchText, terms));
}
