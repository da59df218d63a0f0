import * as fc from 'fast-check';

import { buildBatchSteps, buildDropSteps } from '@/utils/recipes/mixingSteps';

import { createSampleInput } from '../../../dev/samples/createSampleInput';
import { setupArbitrary } from '../../support/arbitraries';
import { buildInput } from '../../support/builders';

const colors = [
  { name: 'Blue', swatch: '#2560BE', parts: 2 },
  { name: 'White', swatch: '#FFFFFF', parts: 1 },
];

function formatSteps(steps) {
  return steps.map(({ title, amount }) => `${title} ${amount}`);
}

test('orders thinner, flow improver, then each color', () => {
  const steps = buildDropSteps({ input: buildInput({ flowImproverDrops: 2 }), colors });

  expect(formatSteps(steps)).toEqual(['Thinner 10', 'Flow improver 2', 'Blue 7', 'White 3']);
});

test('omits the thinner step of a mix without thinner', () => {
  const steps = buildDropSteps({ input: buildInput({ thinnerOverride: 0 }), colors: [] });

  expect(formatSteps(steps)).toEqual(['Paint 10']);
});

test.each([
  ['tamiya-x-xf', 'brand', 'X-20A'],
  ['tamiya-x-xf', 'lacquer', 'Lacquer thinner'],
  ['mr-hobby-mr-color', 'lacquer', 'Mr. Color Leveling Thinner'],
  ['reaper-master-series', 'brand', 'Brand thinner'],
  ['citadel-base', 'water', 'Water'],
])('names the thinner of %s with %s as %j', (paintId, thinner, expectedName) => {
  const [step] = buildDropSteps({ input: createSampleInput(paintId, { thinner }), colors: [] });

  expect(step.detail).toBe(`${expectedName} goes in first`);
});

test('scales the proportions to a batch', () => {
  const steps = buildBatchSteps({ input: buildInput(), colors }, 30);

  expect(formatSteps(steps)).toEqual(['Thinner 15', 'Blue 10', 'White 5']);
});

test('returns batch amounts that add up to the volume', () => {
  const tenthsArbitrary = fc.integer({ min: 10, max: 1000 });

  fc.assert(
    fc.property(setupArbitrary, fc.nat(5), tenthsArbitrary, (setup, flowImproverDrops, tenths) => {
      const steps = buildBatchSteps(
        { input: { ...setup, flowImproverDrops }, colors },
        tenths / 10,
      );
      expect(steps.reduce((sum, { amount }) => sum + amount, 0)).toBeCloseTo(tenths / 10, 9);
    }),
  );
});
