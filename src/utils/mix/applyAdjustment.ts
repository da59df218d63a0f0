import { calculateMix } from './calculateMix';
import { changeSetup, setThinnerDrops } from './editMixInput';
import type { MixInput } from './mixInput';
import { clampToRange, PSI_RANGE } from './ranges';

export type Adjustment = { psiDelta?: number; thinnerDelta?: number };

/** The formula adds thinner as the pressure falls, so an override preserves the proportion. */
function adjustPressure(input: MixInput, psiDelta: number): MixInput {
  const { paintDrops, thinnerDrops } = calculateMix(input);
  const nextInput = changeSetup(input, { psi: clampToRange(input.psi + psiDelta, PSI_RANGE) });
  const nextPaintDrops = calculateMix(nextInput).paintDrops;
  return setThinnerDrops(nextInput, Math.round((nextPaintDrops * thinnerDrops) / paintDrops));
}

function adjustThinner(input: MixInput, thinnerDelta: number): MixInput {
  return setThinnerDrops(input, calculateMix(input).thinnerDrops + thinnerDelta);
}

/** Applies `psiDelta`, then `thinnerDelta`. Each result is clamped to its range. */
export function applyAdjustment(input: MixInput, { psiDelta, thinnerDelta }: Adjustment): MixInput {
  const nextInput = psiDelta ? adjustPressure(input, psiDelta) : input;
  return thinnerDelta ? adjustThinner(nextInput, thinnerDelta) : nextInput;
}
