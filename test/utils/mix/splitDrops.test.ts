import * as fc from 'fast-check';

import { splitDrops } from '@/utils/mix/splitDrops';

const partsArbitrary = fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 1, maxLength: 6 });

function sumValues(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}

test.each([
  [11, [2, 1], [7, 4]],
  [14, [1, 3, 1, 2], [2, 6, 2, 4]],
  [5, [1, 1], [3, 2]],
  [3, [20, 1], [3, 0]],
  [8, [], []],
])('splits %d drops at %j into %j', (dropCount, parts, expected) => {
  expect(splitDrops(dropCount, parts)).toEqual(expected);
});

test('assigns every drop', () => {
  fc.assert(
    fc.property(fc.nat(60), partsArbitrary, (dropCount, parts) => {
      expect(sumValues(splitDrops(dropCount, parts))).toBe(dropCount);
    }),
  );
});

test('stays within one drop of each exact share', () => {
  fc.assert(
    fc.property(fc.nat(60), partsArbitrary, (dropCount, parts) => {
      splitDrops(dropCount, parts).forEach((share, index) => {
        expect(Math.abs(share - (dropCount * parts[index]) / sumValues(parts))).toBeLessThan(1);
      });
    }),
  );
});
