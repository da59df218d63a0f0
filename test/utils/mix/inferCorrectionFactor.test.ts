import { inferCorrectionFactor } from '@/utils/mix/inferCorrectionFactor';

import { buildInput, buildSnapshot } from '../../support/builders';

test('returns 1.7 / 2.1 for 10 : 7 in the worked example', () => {
  expect(inferCorrectionFactor(buildInput({ thinnerOverride: 7 }))).toBeCloseTo(1.7 / 2.1, 14);
});

test('replaces an earlier correction factor instead of compounding it', () => {
  const paintSnapshot = buildSnapshot({ correctionFactor: 1.7 / 2.1 });
  const input = buildInput({ paintSnapshot, totalDrops: 17, thinnerOverride: 5 });

  expect(inferCorrectionFactor(input)).toBeCloseTo(1.5 / 2.1, 14);
});
