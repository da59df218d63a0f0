const DIACRITICS = /[\u0300-\u036f\ufe0f]/g;
// ASCII, Latin-1, general and CJK punctuation. Emoji stay searchable.
const PUNCTUATION = /[!-/:-@[-`{-~\u00a1-\u00bf\u2010-\u205e\u3001-\u3003\u3008-\u3011\u30fb]/g;
const SEPARATORS = new RegExp(`\\s|${PUNCTUATION.source}`, 'g');

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

/** Removes the differences of case and accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(DIACRITICS, '')
    .toLowerCase()
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter] ?? letter);
}

function normalizeSpelling(text: string): string {
  return foldText(text).replaceAll('colour', 'color');
}

/** Builds the text that `matchesSearchTerms` scans. No term matches across two `fields`. */
export function buildSearchText(fields: readonly string[]): string {
  return fields.map((field) => normalizeSpelling(field).replace(SEPARATORS, '')).join(' ');
}

/** Like `buildSearchText`, but keeps words apart, so that "red" does not match "before drying". */
export function buildProseSearchText(prose: string): string {
  return normalizeSpelling(prose).replace(PUNCTUATION, '');
}

export function parseSearchTerms(query: string): string[] {
  return normalizeSpelling(query).split(SEPARATORS).filter(Boolean);
}

export function matchesSearchTerms(searchText: string, terms: readonly string[]): boolean {
  return terms.every((term) => searchText.includes(term));
}
