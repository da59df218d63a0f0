import * as fc from 'fast-check';

import { applyAdjustment } from '@/utils/mix/applyAdjustment';
import { createMixFormValue } from '@/utils/mix/mixFormValue';
import type { MixInput } from '@/utils/mix/mixInput';
import { PRESSURE_UNITS } from '@/utils/mix/pressure';
import { previewFix } from '@/utils/troubleshooting/previewFix';
import { TROUBLE_CARDS } from '@/utils/troubleshooting/troubleCardCatalog';

import { setupArbitrary } from '../../support/arbitraries';
import { buildInput } from '../../support/builders';

const buildForm = (overrides?: Partial<MixInput>) => createMixFormValue(buildInput(overrides));

test('a thinner fix previews the drops', () => {
  expect(previewFix(buildForm(), { thinnerDelta: -2 }, 'psi').lines).toEqual([
    'Drops from 10 : 10 to 10 : 8',
  ]);
});

test.each([
  ['psi', 'From 20 psi to 25 psi'],
  ['bar', 'From 1.38 bar to 1.72 bar'],
  ['MPa', 'From 0.138 MPa to 0.172 MPa'],
] as const)('a pressure fix previews the pressure in %s', (unit, expectedLine) => {
  expect(previewFix(buildForm(), { psiDelta: 5 }, unit).lines).toEqual([expectedLine]);
});

test('a pressure fix that changes the drops previews both', () => {
  expect(previewFix(buildForm(), { psiDelta: -5 }, 'psi').lines).toEqual([
    'From 20 psi to 15 psi',
    'Drops from 10 : 10 to 9 : 9',
  ]);
});

test('the outcome holds the adjusted input and its confirmation', () => {
  expect(previewFix(buildForm(), { psiDelta: -5 }, 'psi').outcome).toEqual({
    input: buildInput({ psi: 15, thinnerOverride: 9 }),
    message: 'Now 9 paint : 9 thinner at 15 psi',
  });
});

test.each([
  ['Already at the lowest setting, 0.69 bar', { psi: 10 }, { psiDelta: -5 }],
  ['Already at the highest setting, 2.76 bar', { psi: 40 }, { psiDelta: 5 }],
  ['This mix has no thinner to leave out', { thinnerOverride: 0 }, { thinnerDelta: -2 }],
  ['Already at the limit of 99 thinner drops', { thinnerOverride: 99 }, { thinnerDelta: 1 }],
])('a fix with no effect has no outcome and says "%s"', (expectedLine, overrides, adjustment) => {
  expect(previewFix(buildForm(overrides), adjustment, 'bar')).toEqual({ lines: [expectedLine] });
});

test('an invalid field blocks the fix and is named', () => {
  const form = { input: buildInput({ envOn: true }), invalidText: { temperature: '99' } };

  expect(previewFix(form, { psiDelta: -5 }, 'psi')).toEqual({
    lines: ['Check the temperature in the calculator first'],
  });
});

test('invalid text does not block the fix while the environment is off', () => {
  const form = { input: buildInput(), invalidText: { temperature: '99' } };

  expect(previewFix(form, { psiDelta: -5 }, 'psi').outcome?.input.psi).toBe(15);
});

test('a bundled fix has an outcome exactly when it changes the input, in any unit', () => {
  const adjustments = TROUBLE_CARDS.flatMap(({ fixes }) => fixes).flatMap(
    ({ adjust }) => adjust ?? [],
  );

  fc.assert(
    fc.property(
      setupArbitrary,
      fc.constantFrom(...adjustments),
      fc.constantFrom(...PRESSURE_UNITS),
      (input, adjustment, unit) => {
        const nextInput = applyAdjustment(input, adjustment);
        const isChanged = nextInput.psi !== input.psi || nextInput.thinnerOverride !== undefined;

        const { outcome } = previewFix(createMixFormValue(input), adjustment, unit);

        expect(outcome?.input).toEqual(isChanged ? nextInput : undefined);
      },
    ),
  );
});
