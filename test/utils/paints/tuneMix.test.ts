import * as fc from 'fast-check';
import * as v from 'valibot';

import { calculateMix } from '@/utils/mix/calculateMix';
import { formatRatio, formatShortDrops } from '@/utils/mix/formatMix';
import { mixInputSchema } from '@/utils/mix/mixInput';
import { canTuneMix, tuneMix } from '@/utils/paints/tuneMix';

import { setupArbitrary } from '../../support/arbitraries';
import { buildCustomPaint, buildInput } from '../../support/builders';

function tuneInput(input, viscosity = input.paintSnapshot.viscosity) {
  return tuneMix(input, buildCustomPaint({ viscosity }), 0).tunedInput;
}

function formatDisplayedMix(input) {
  const result = calculateMix(input);
  return `${formatShortDrops(result)} at ${formatRatio(result.ratio)}`;
}

function isReproducible(input) {
  const { paintDrops, thinnerDrops } = calculateMix(input);
  const dropCount = paintDrops + thinnerDrops;
  return canTuneMix(input) && dropCount >= 4 && dropCount <= 60;
}

test('reproduces the overridden mix', () => {
  fc.assert(
    fc.property(setupArbitrary, fc.nat(48), (setup, thinnerOverride) => {
      const input = { ...setup, thinnerOverride };
      fc.pre(isReproducible(input));
      expect(formatDisplayedMix(tuneInput(input))).toBe(formatDisplayedMix(input));
    }),
  );
});

test('reproduces the overridden mix of an already tuned paint', () => {
  fc.assert(
    fc.property(setupArbitrary, fc.nat(48), fc.nat(48), (setup, firstOverride, secondOverride) => {
      const firstInput = { ...setup, thinnerOverride: firstOverride };
      fc.pre(canTuneMix(firstInput));
      const input = { ...tuneInput(firstInput), thinnerOverride: secondOverride };
      fc.pre(isReproducible(input));
      expect(formatDisplayedMix(tuneInput(input))).toBe(formatDisplayedMix(input));
    }),
  );
});

test('returns a storable input for any mix that can be tuned', () => {
  fc.assert(
    fc.property(setupArbitrary, fc.nat(99), (setup, thinnerOverride) => {
      const input = { ...setup, thinnerOverride };
      fc.pre(canTuneMix(input));
      expect(v.safeParse(mixInputSchema, tuneInput(input)).issues).toBeUndefined();
    }),
  );
});

test('clears the override', () => {
  expect(tuneInput(buildInput({ thinnerOverride: 7 }))).not.toHaveProperty('thinnerOverride');
});

test('keeps the proportion of a mix of fewer than 4 drops', () => {
  const input = buildInput({ totalDrops: 4, thinnerOverride: 1 });

  expect(formatDisplayedMix(tuneInput(input))).toBe('4 : 2 at 1 : 0.5');
});

test('scales a mix of more than 60 drops down to 60', () => {
  const input = buildInput({ totalDrops: 60, thinnerOverride: 58 });

  expect(formatDisplayedMix(tuneInput(input))).toBe('20 : 40 at 1 : 2.0');
});

test('reproduces a mix whose snapshot has an earlier viscosity of the paint', () => {
  const input = buildInput({ thinnerOverride: 7 });

  expect(formatDisplayedMix(tuneInput(input, 2.5))).toBe('10 : 7 at 1 : 0.7');
});

test.each([
  [40, true],
  [41, false],
])('with 10 paint : %d thinner, canTuneMix is %s', (thinnerOverride, expected) => {
  expect(canTuneMix(buildInput({ thinnerOverride }))).toBe(expected);
});
