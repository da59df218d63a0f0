import * as fc from 'fast-check';

import { parseDecimal } from '@/utils/text/parseDecimal';

test.each([
  ['1,6', 1.6],
  [' 1.60 ', 1.6],
  ['\u00a01,6\n', 1.6],
  ['１．６', 1.6],
  [',5', 0.5],
  ['21,', 21],
  ['-5', -5],
])('reads %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', '.', '1.6x', '1.2.3', '1,2,3', '1,2.3', '1 6', '1e1', '0x10', 'Infinity'])(
  'returns undefined for %j',
  (text) => {
    expect(parseDecimal(text)).toBeUndefined();
  },
);

test('reads any number of hundredths with either separator', () => {
  fc.assert(
    fc.property(fc.nat(99999), fc.constantFrom('.', ','), (hundredths, separator) => {
      const text = (hundredths / 100).toFixed(2).replace('.', separator);
      expect(parseDecimal(text)).toBe(hundredths / 100);
    }),
  );
});
