import * as fc from 'fast-check';
import * as v from 'valibot';

import { applyAdjustment } from '@/utils/mix/applyAdjustment';
import { calculateMix } from '@/utils/mix/calculateMix';
import { mixInputSchema, type MixInput } from '@/utils/mix/mixInput';

import { setupArbitrary } from '../../support/arbitraries';
import { buildInput } from '../../support/builders';

function summarizeMix(input: MixInput) {
  const { paintDrops, thinnerDrops } = calculateMix(input);
  return `${paintDrops} : ${thinnerDrops} at ${input.psi} psi`;
}

describe('psiDelta', () => {
  test('preserves the proportion instead of recalculating a thinner mix', () => {
    expect(summarizeMix(applyAdjustment(buildInput(), { psiDelta: -5 }))).toBe('9 : 9 at 15 psi');
  });

  test('preserves the proportion of an earlier override', () => {
    const input = buildInput({ thinnerOverride: 8 });

    expect(summarizeMix(applyAdjustment(input, { psiDelta: -5 }))).toBe('9 : 7 at 15 psi');
  });

  test('rounds half a thinner drop up', () => {
    const input = buildInput({ thinnerOverride: 5 });

    expect(summarizeMix(applyAdjustment(input, { psiDelta: -5 }))).toBe('9 : 5 at 15 psi');
  });

  test('sets no override where the calculated drops have the same proportion', () => {
    expect(applyAdjustment(buildInput(), { psiDelta: 5 })).toStrictEqual(buildInput({ psi: 25 }));
  });

  test.each([
    { psi: 12, psiDelta: -5, expectedPsi: 10 },
    { psi: 38, psiDelta: 5, expectedPsi: 40 },
  ])('clamps $psiDelta from $psi psi to $expectedPsi', ({ psi, psiDelta, expectedPsi }) => {
    expect(applyAdjustment(buildInput({ psi }), { psiDelta }).psi).toBe(expectedPsi);
  });

  test('changes nothing at the pressure limit', () => {
    const input = buildInput({ psi: 10, thinnerOverride: 7 });

    expect(applyAdjustment(input, { psiDelta: -5 })).toStrictEqual(input);
  });
});

describe('thinnerDelta', () => {
  test('changes only the thinner drops', () => {
    expect(summarizeMix(applyAdjustment(buildInput(), { thinnerDelta: -2 }))).toBe(
      '10 : 8 at 20 psi',
    );
  });

  test('clears the override on a return to the calculated count', () => {
    const input = buildInput({ thinnerOverride: 8 });

    expect(applyAdjustment(input, { thinnerDelta: 2 })).toStrictEqual(buildInput());
  });

  test.each([
    { thinnerOverride: 1, thinnerDelta: -2, expectedDrops: 0 },
    { thinnerOverride: 98, thinnerDelta: 3, expectedDrops: 99 },
  ])('clamps to $expectedDrops drops', ({ thinnerOverride, thinnerDelta, expectedDrops }) => {
    const input = buildInput({ thinnerOverride });

    expect(applyAdjustment(input, { thinnerDelta }).thinnerOverride).toBe(expectedDrops);
  });

  test('applies after psiDelta', () => {
    const adjustment = { psiDelta: -5, thinnerDelta: 10 };

    expect(summarizeMix(applyAdjustment(buildInput(), adjustment))).toBe('9 : 19 at 15 psi');
  });
});

describe('for any valid input', () => {
  const deltaArbitrary = fc.integer({ min: -40, max: 40 });
  const adjustmentArbitrary = fc.record(
    { psiDelta: deltaArbitrary, thinnerDelta: deltaArbitrary },
    { requiredKeys: [] },
  );
  const extraDropsArbitrary = fc.record(
    { thinnerOverride: fc.nat(99), flowImproverDrops: fc.nat(5) },
    { requiredKeys: [] },
  );
  const inputArbitrary = fc
    .tuple(setupArbitrary, extraDropsArbitrary)
    .map(([setup, extraDrops]) => ({ ...setup, ...extraDrops }));

  test('the result is a valid input', () => {
    fc.assert(
      fc.property(inputArbitrary, adjustmentArbitrary, (input, adjustment) => {
        expect(
          v.safeParse(mixInputSchema, applyAdjustment(input, adjustment)).issues,
        ).toBeUndefined();
      }),
    );
  });

  test('only psi and thinnerOverride change', () => {
    const omittedFields = { psi: undefined, thinnerOverride: undefined };
    fc.assert(
      fc.property(inputArbitrary, adjustmentArbitrary, (input, adjustment) => {
        const adjustedInput = applyAdjustment(input, adjustment);

        expect({ ...adjustedInput, ...omittedFields }).toEqual({ ...input, ...omittedFields });
      }),
    );
  });

  test('psiDelta preserves the proportion to within half a drop', () => {
    fc.assert(
      fc.property(inputArbitrary, deltaArbitrary, (input, psiDelta) => {
        const previous = calculateMix(input);
        const next = calculateMix(applyAdjustment(input, { psiDelta }));
        const exactDrops = (next.paintDrops * previous.thinnerDrops) / previous.paintDrops;

        expect(Math.abs(next.thinnerDrops - Math.min(99, exactDrops))).toBeLessThanOrEqual(0.5);
      }),
    );
  });

  test('thinnerDelta leaves the paint drops unchanged', () => {
    fc.assert(
      fc.property(inputArbitrary, deltaArbitrary, (input, thinnerDelta) => {
        const next = calculateMix(applyAdjustment(input, { thinnerDelta }));

        expect(next.paintDrops).toBe(calculateMix(input).paintDrops);
      }),
    );
  });
});
