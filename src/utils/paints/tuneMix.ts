import { calculateMix } from '@/utils/mix/calculateMix';
import { clearThinnerOverride } from '@/utils/mix/editMixInput';
import { inferCorrectionFactor } from '@/utils/mix/inferCorrectionFactor';
import type { MixInput } from '@/utils/mix/mixInput';
import { RATIO_RANGE, TOTAL_DROPS_RANGE } from '@/utils/mix/ranges';

import type { Paint } from './paint';
import { createPaintSelection, type Tuning } from './tuning';

/** The formula clamps its ratio, so no correction factor reproduces a thinner mix. */
export function canTuneMix(input: MixInput): boolean {
  return calculateMix(input).ratio <= RATIO_RANGE.max;
}

/** Multiplies a count below the minimum, which keeps the exact proportion. */
function fitTotalDrops(dropCount: number): number {
  const { min, max } = TOTAL_DROPS_RANGE;
  return Math.min(max, dropCount * Math.ceil(min / dropCount));
}

/** Returns the tuning of `paint` that reproduces `input`, and that mix without its override. */
export function tuneMix(
  input: MixInput,
  paint: Paint,
  now: number,
): { tuning: Tuning; tunedInput: MixInput } {
  const { paintDrops, thinnerDrops } = calculateMix(input);
  // A mix loaded from a recipe can hold an earlier viscosity of the paint.
  const viscosityRatio = input.paintSnapshot.viscosity / paint.viscosity;
  const tuning: Tuning = {
    id: paint.id,
    correctionFactor: inferCorrectionFactor(input) * viscosityRatio,
    viscosity: paint.viscosity,
    updatedAt: now,
  };

  return {
    tuning,
    tunedInput: {
      ...clearThinnerOverride(input),
      ...createPaintSelection(paint, [tuning]),
      totalDrops: fitTotalDrops(paintDrops + thinnerDrops),
    },
  };
}
