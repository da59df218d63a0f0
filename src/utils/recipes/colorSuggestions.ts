import { buildSearchText, matchesSearchTerms, parseSearchTerms } from '@/utils/text/search';

import type { Layer, LayerColor } from './recipe';

const MAX_SUGGESTION_COUNT = 8;

export type ColorSuggestion = Pick<LayerColor, 'name' | 'swatch'> & { searchText: string };

/** Returns each color name of `layers` once, with the swatch of its first occurrence. */
export function collectColorSuggestions(layers: readonly Layer[]): ColorSuggestion[] {
  const suggestions = new Map<string, ColorSuggestion>();
  for (const { name, swatch } of layers.flatMap(({ colors }) => colors)) {
    const key = name.toLowerCase();
    if (suggestions.has(key)) continue;
    suggestions.set(key, { name, swatch, searchText: buildSearchText([name]) });
  }
  return [...suggestions.values()];
}

export function searchColorSuggestions(
  suggestions: readonly ColorSuggestion[],
  query: string,
): ColorSuggestion[] {
  const terms = parseSearchTerms(query);
  return suggestions
    .filter(({ searchText }) => matchesSearchTerms(searchText, terms))
    .slice(0, MAX_SUGGESTION_COUNT);
}
