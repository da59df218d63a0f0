import { calculateMix } from './calculateMix';
import type { Chemistry, MixInput, MixSetup, PaintSelection, Thinner } from './mixInput';
import { clampToRange, THINNER_DROPS_RANGE } from './ranges';

export type SetupChanges = Partial<Omit<MixSetup, keyof PaintSelection>>;

export function clearThinnerOverride(input: MixInput): MixInput {
  const { thinnerOverride, ...inputWithoutOverride } = input;
  return inputWithoutOverride;
}

/** Applies `changes` and clears the override. Returns `input` itself if no value differs. */
export function changeSetup(input: MixInput, changes: SetupChanges): MixInput {
  const currentValues: Record<string, unknown> = input;
  const isUnchanged = Object.entries(changes).every(([key, value]) => currentValues[key] === value);
  return isUnchanged ? input : clearThinnerOverride({ ...input, ...changes });
}

/** Sets the thinner drops, as an override only where they differ from the calculated count. */
export function setThinnerDrops(input: MixInput, thinnerDrops: number): MixInput {
  const calculatedInput = clearThinnerOverride(input);
  const thinnerOverride = clampToRange(thinnerDrops, THINNER_DROPS_RANGE);
  return thinnerOverride === calculateMix(calculatedInput).thinnerDrops
    ? calculatedInput
    : { ...input, thinnerOverride };
}

function getDefaultThinner(chemistry: Chemistry): Thinner {
  return chemistry === 'lacquer' ? 'lacquer' : 'brand';
}

/** Flow improver stays only with the same paint, and the override only if it also mixes the same. */
export function changePaint(input: MixInput, selection: PaintSelection): MixInput {
  const previous = input.paintSnapshot;
  const next = selection.paintSnapshot;
  const isSamePaint = selection.paintId === input.paintId;
  const { flowImproverDrops, ...inputWithoutFlowImprover } = input;
  const nextInput = { ...(isSamePaint ? input : inputWithoutFlowImprover), ...selection };

  if (next.chemistry !== previous.chemistry) {
    return clearThinnerOverride({ ...nextInput, thinner: getDefaultThinner(next.chemistry) });
  }
  const isSameMix =
    isSamePaint &&
    next.viscosity === previous.viscosity &&
    next.correctionFactor === previous.correctionFactor;
  return isSameMix ? nextInput : clearThinnerOverride(nextInput);
}
