import * as fc from 'fast-check';

import { getCardFileName } from '@/utils/recipes/card/getCardFileName';

const nameArbitrary = fc.oneof(
  fc.string({ unit: 'binary-ascii', maxLength: 60, size: 'max' }),
  fc.string({ unit: 'grapheme', maxLength: 60, size: 'max' }),
);

test.each([
  ['Desert tank', 'Desert tank.pdf'],
  ['Ébène Jäger', 'Ébène Jäger.pdf'],
  ['ガンダム 红色', 'ガンダム 红色.pdf'],
  ['Studio 👩‍🎨', 'Studio 👩‍🎨.pdf'],
  ['50% gray #2', '50% gray #2.pdf'],
  ['Tiger 1/35', 'Tiger 1-35.pdf'],
  ['Tiger [late]', 'Tiger (late).pdf'],
  ['Orks: red or blue?', 'Orks red or blue.pdf'],
  ['Tank <b>&"/', 'Tank b &.pdf'],
  ['../../photos', 'photos.pdf'],
  ['Two\r\nlines', 'Two lines.pdf'],
  ['Truncated \uD83C', 'Truncated.pdf'],
  ['Tank\u202Egpj', 'Tank gpj.pdf'],
  ['???', 'Recipe.pdf'],
])('the name %j gives the file name %j', (recipeName, expectedFileName) => {
  expect(getCardFileName(recipeName)).toBe(expectedFileName);
});

test('a name of 60 Chinese characters is kept whole', () => {
  expect(getCardFileName('红'.repeat(60))).toBe(`${'红'.repeat(60)}.pdf`);
});

test('a name that exceeds 255 bytes when decomposed is truncated between characters', () => {
  expect(getCardFileName('한'.repeat(60))).toBe(`${'한'.repeat(27)}.pdf`);
});

test('any name gives a visible file with no reserved character', () => {
  fc.assert(
    fc.property(nameArbitrary, (name) => {
      expect(getCardFileName(name)).toMatch(/^(?![. ])[^\p{Cc}\\/:*?"<>|]+\.pdf$/u);
    }),
  );
});

test('any name gives a file name of at most 255 bytes', () => {
  fc.assert(
    fc.property(nameArbitrary, (name) => {
      expect(Buffer.byteLength(getCardFileName(name).normalize('NFD'))).toBeLessThanOrEqual(255);
    }),
  );
});
