import * as fc from 'fast-check';

import { buildSearchText, matchesSearchTerms, parseSearchTerms } from '@/utils/text/search';

function matchesQuery(fields: string[], query: string) {
  return matchesSearchTerms(buildSearchText(fields), parseSearchTerms(query));
}

test.each([
  ['Jäger Ébène', 'jager EBENE'],
  ['Jager', 'jäger'],
  ['Weiß', 'weiss'],
  ['Żółty', 'zolty'],
  ['Rød', 'rod'],
  ['Model Color', 'colour'],
  ['ガンダム 赤', 'ｶﾞﾝﾀﾞﾑ'],
  ['Dragon 🐉', '🐉'],
  ["Emperor's armor", 'emperor’s'],
  ['XF-52', 'xf52'],
  ['<b>Bold</b> & "quoted"', '<b>bold'],
])('%j matches the query %j', (text, query) => {
  expect(matchesQuery([text], query)).toBe(true);
});

test('requires every term of the query', () => {
  expect(matchesQuery(['Desert tank'], 'desert ship')).toBe(false);
});

test('does not match a term across two fields', () => {
  expect(matchesQuery(['Fire', 'Dragon'], 'red')).toBe(false);
});

test('finds any text as typed', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(matchesQuery([text], text)).toBe(true);
    }),
  );
});
