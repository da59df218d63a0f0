import { Fraction } from 'fraction.js';

import { calculateMix } from './calculateMix';
import { calculateUncorrectedFactor } from './calculateTargetFactor';
import type { MixInput } from './mixInput';

/**
 * Returns (1 + Ra) / (v × n × p × t × e), the factor that makes the formula give the displayed
 * drops of `input`. It replaces any earlier correction factor.
 */
export function inferCorrectionFactor(input: MixInput): number {
  const { paintDrops, thinnerDrops } = calculateMix(input);
  const actualFactor = new Fraction(paintDrops + thinnerDrops, paintDrops);
  return actualFactor.div(calculateUncorrectedFactor(input)).valueOf();
}
