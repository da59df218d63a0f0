import { formatPaintName } from '@/utils/mix/formatMix';
import type { JournalSort } from '@/utils/settings/settings';
import { buildSearchText, matchesSearchTerms, parseSearchTerms } from '@/utils/text/search';
import { compareSortKeys, createSortKey } from '@/utils/text/sortKey';

import type { Recipe } from './recipe';

/** A recipe with its text normalized once, so that searching and sorting normalize nothing. */
export type JournalEntry = { id: string; recipe: Recipe; searchText: string; nameKey: string };

export function createJournalEntry(recipe: Recipe): JournalEntry {
  const layerFields = recipe.layers.flatMap(({ label, input, colors }) => [
    label,
    formatPaintName(input.paintSnapshot),
    ...colors.map(({ name }) => name),
  ]);
  return {
    id: recipe.id,
    recipe,
    searchText: buildSearchText([recipe.name, recipe.notes, ...layerFields]),
    nameKey: createSortKey(recipe.name),
  };
}

function compareByDate(a: JournalEntry, b: JournalEntry): number {
  return b.recipe.updatedAt - a.recipe.updatedAt;
}

function compareByName(a: JournalEntry, b: JournalEntry): number {
  return compareSortKeys(a.nameKey, b.nameKey) || compareByDate(a, b);
}

export function sortEntries(entries: readonly JournalEntry[], sort: JournalSort): JournalEntry[] {
  return [...entries].sort(sort === 'date' ? compareByDate : compareByName);
}

export function searchEntries(
  entries: readonly JournalEntry[],
  query: string,
): readonly JournalEntry[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return entries;
  return entries.filter(({ searchText }) => matchesSearchTerms(searchText, terms));
}
