import { Fraction } from 'fraction.js';

import { calculateTargetFactor } from './calculateTargetFactor';
import { getMeterLevel, type MeterLevel } from './meterLevel';
import type { MixInput } from './mixInput';
import { RATIO_RANGE } from './ranges';

export type MixResult = {
  /** Thinner parts per paint part. */
  ratio: number;
  paintDrops: number;
  thinnerDrops: number;
  /** 1 on target, higher for a thicker mix. */
  mixIndex: number;
  meterLevel: MeterLevel;
};

function calculateTargetRatio(targetFactor: Fraction): Fraction {
  const ratio = targetFactor.sub(1);
  if (ratio.lt(RATIO_RANGE.min)) return new Fraction(RATIO_RANGE.min);
  if (ratio.gt(RATIO_RANGE.max)) return new Fraction(RATIO_RANGE.max);
  return ratio;
}

/** Uses rational arithmetic, so that floating-point error never decides a rounding tie. */
export function calculateMix(input: MixInput): MixResult {
  const { totalDrops, thinnerOverride } = input;
  const targetFactor = calculateTargetFactor(input);
  const targetRatio = calculateTargetRatio(targetFactor);

  const exactPaintDrops = new Fraction(totalDrops).div(targetRatio.add(1));
  const paintDrops = Math.max(1, exactPaintDrops.round().valueOf());
  const thinnerDrops = thinnerOverride ?? totalDrops - paintDrops;

  const ratio =
    thinnerOverride === undefined ? targetRatio : new Fraction(thinnerDrops, paintDrops);
  const mixIndex = targetFactor.div(ratio.add(1)).valueOf();

  return {
    ratio: ratio.valueOf(),
    paintDrops,
    thinnerDrops,
    mixIndex,
    meterLevel: getMeterLevel(mixIndex),
  };
}
