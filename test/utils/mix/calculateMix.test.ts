import * as fc from 'fast-check';

import { calculateMix } from '@/utils/mix/calculateMix';
import { formatRatio } from '@/utils/mix/formatMix';
import { getMeterPosition } from '@/utils/mix/meterLevel';

import mixVectors from '../../fixtures/mix-vectors.json';
import { setupArbitrary } from '../../support/arbitraries';
import { buildInput, buildSnapshot } from '../../support/builders';

test.each(mixVectors)('matches the exact result of vector $#', ({ input, expected }) => {
  expect(calculateMix(input)).toEqual({
    ...expected,
    ratio: expect.closeTo(expected.ratio, 5),
    mixIndex: expect.closeTo(expected.mixIndex, 5),
  });
});

test.each([
  [0.18, 1.58],
  [0.25, 1.3],
  [0.28, 1.12],
  [0.45, 0.7],
])('gives viscosity 2 at %d mm and 25 psi the ratio %d', (nozzleMm, expectedRatio) => {
  const input = buildInput({ paintSnapshot: buildSnapshot({ viscosity: 2 }), nozzleMm, psi: 25 });

  expect(calculateMix(input).ratio).toBe(expectedRatio);
});

test('rounds 14 / 1.12 = 12.5 up, although floating point gives 12.499…', () => {
  const paintSnapshot = buildSnapshot({ viscosity: 1.12 });
  const input = buildInput({ paintSnapshot, nozzleMm: 0.3, psi: 25, totalDrops: 14 });

  expect(calculateMix(input)).toMatchObject({ paintDrops: 13, thinnerDrops: 1 });
});

test('multiplies the target factor by the correction factor', () => {
  const input = buildInput({ paintSnapshot: buildSnapshot({ correctionFactor: 2 }) });

  expect(calculateMix(input).ratio).toBe(3.2);
});

test('returns drops that sum to the total', () => {
  fc.assert(
    fc.property(setupArbitrary, (input) => {
      const { paintDrops, thinnerDrops } = calculateMix(input);
      expect(paintDrops + thinnerDrops).toBe(input.totalDrops);
    }),
  );
});

test('never adds thinner as the pressure rises', () => {
  fc.assert(
    fc.property(setupArbitrary, (input) => {
      fc.pre(input.psi < 40);
      const { thinnerDrops } = calculateMix({ ...input, psi: input.psi + 1 });
      expect(thinnerDrops).toBeLessThanOrEqual(calculateMix(input).thinnerDrops);
    }),
  );
});

test('keeps the paint drops under any override', () => {
  fc.assert(
    fc.property(setupArbitrary, fc.nat(99), (input, thinnerOverride) => {
      const { paintDrops } = calculateMix({ ...input, thinnerOverride });
      expect(paintDrops).toBe(calculateMix(input).paintDrops);
    }),
  );
});

test.each([
  [0, '1 : 0.0'],
  [0.15, '1 : 0.2'],
  [0.35, '1 : 0.4'],
  [1.149999, '1 : 1.1'],
  [99, '1 : 99.0'],
])('displays the ratio %d as %j', (ratio, expected) => {
  expect(formatRatio(ratio)).toBe(expected);
});

test.each([
  [5, 0],
  [1.4, 0.2],
  [1, 0.5],
  [0.6, 0.8],
  [0.01, 1],
])('positions the marker for mixIndex %d at %d', (mixIndex, expectedPosition) => {
  expect(getMeterPosition(mixIndex)).toBeCloseTo(expectedPosition);
});
