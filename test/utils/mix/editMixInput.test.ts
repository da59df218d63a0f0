import { changePaint, changeSetup, setThinnerDrops } from '@/utils/mix/editMixInput';

import { buildInput, buildSnapshot } from '../../support/builders';

const overriddenInput = buildInput({ thinnerOverride: 7 });

test('clears the override when an input of the formula changes', () => {
  expect(changeSetup(overriddenInput, { psi: 21 })).toStrictEqual(buildInput({ psi: 21 }));
});

test('keeps the override when an input is set to its current value', () => {
  expect(changeSetup(overriddenInput, { psi: 20 })).toBe(overriddenInput);
});

test('clears the override on a return to the calculated count', () => {
  expect(setThinnerDrops(overriddenInput, 10)).toStrictEqual(buildInput());
});

test.each([
  [-1, 0],
  [100, 99],
])('clamps %d thinner drops to %d', (thinnerDrops, expected) => {
  expect(setThinnerDrops(buildInput(), thinnerDrops).thinnerOverride).toBe(expected);
});

test.each([
  ['acrylic', 'water'],
  ['alcoholAcrylic', 'brand'],
  ['enamel', 'brand'],
  ['lacquer', 'lacquer'],
])(
  'changes from an acrylic with water to %s paint with %s thinner',
  (chemistry, expectedThinner) => {
    const selection = { paintId: 'other', paintSnapshot: buildSnapshot({ chemistry }) };

    expect(changePaint(buildInput({ thinner: 'water' }), selection).thinner).toBe(expectedThinner);
  },
);

test('clears the override for another paint', () => {
  const selection = { paintId: 'other', paintSnapshot: buildSnapshot() };

  expect(changePaint(overriddenInput, selection).thinnerOverride).toBeUndefined();
});

test('keeps the override when the paint is only renamed', () => {
  const selection = {
    paintId: overriddenInput.paintId,
    paintSnapshot: buildSnapshot({ line: 'Renamed' }),
  };

  expect(changePaint(overriddenInput, selection).thinnerOverride).toBe(7);
});

test('removes the flow improver for another paint', () => {
  const selection = { paintId: 'other', paintSnapshot: buildSnapshot() };

  expect(
    changePaint(buildInput({ flowImproverDrops: 3 }), selection).flowImproverDrops,
  ).toBeUndefined();
});
