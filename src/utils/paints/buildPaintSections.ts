import { formatPaintName } from '@/utils/mix/formatMix';
import { buildSearchText, matchesSearchTerms, parseSearchTerms } from '@/utils/text/search';
import { compareSortKeys, createSortKey } from '@/utils/text/sortKey';

import type { Paint } from './paint';

export type PaintSection = { key: string; title: string; isRecent: boolean; data: Paint[] };

type PaintIndexEntry = { paint: Paint; searchText: string; brandKey: string; lineKey: string };

/** Normalizes and sorts `paints` once, so that a keystroke only filters. */
export function buildPaintIndex(paints: readonly Paint[]): PaintIndexEntry[] {
  return paints
    .map((paint) => ({
      paint,
      searchText: buildSearchText([formatPaintName(paint)]),
      brandKey: buildSearchText([paint.brand]),
      lineKey: createSortKey(paint.line),
    }))
    .sort(
      (a, b) => compareSortKeys(a.brandKey, b.brandKey) || compareSortKeys(a.lineKey, b.lineKey),
    );
}

function groupByBrand(entries: readonly PaintIndexEntry[]): PaintSection[] {
  const sections = new Map<string, PaintSection>();
  for (const { paint, brandKey } of entries) {
    const key = `brand:${brandKey}`;
    const section = sections.get(key) ?? { key, title: paint.brand, isRecent: false, data: [] };
    if (paint.isBuiltIn) section.title = paint.brand;
    section.data.push(paint);
    sections.set(key, section);
  }
  return [...sections.values()];
}

/** Groups the matches of `query` by brand. Without a query, the recent paints come first. */
export function buildPaintSections(
  index: readonly PaintIndexEntry[],
  query: string,
  recentPaintIds: readonly string[],
): PaintSection[] {
  const terms = parseSearchTerms(query);
  const sections = groupByBrand(
    index.filter((entry) => matchesSearchTerms(entry.searchText, terms)),
  );
  const recentPaints = recentPaintIds.flatMap(
    (paintId) => index.find(({ paint }) => paint.id === paintId)?.paint ?? [],
  );

  if (terms.length > 0 || recentPaints.length === 0) return sections;
  return [{ key: 'recent', title: 'Recent', isRecent: true, data: recentPaints }, ...sections];
}
