import { applyAdjustment, type Adjustment } from '@/utils/mix/applyAdjustment';
import { calculateMix } from '@/utils/mix/calculateMix';
import { formatDrops, formatShortDrops } from '@/utils/mix/formatMix';
import { findInvalidField, type MixFormValue } from '@/utils/mix/mixFormValue';
import type { MixInput } from '@/utils/mix/mixInput';
import { formatPressure, type PressureUnit } from '@/utils/mix/pressure';
import { THINNER_DROPS_RANGE } from '@/utils/mix/ranges';

export type FixPreview = {
  /** One line for each value that changes, or the reason why the fix cannot be applied. */
  lines: string[];
  /** The adjusted input and its confirmation. Absent if the fix cannot be applied. */
  outcome?: { input: MixInput; message: string };
};

function describeLimit({ psiDelta = 0, thinnerDelta = 0 }: Adjustment, pressure: string): string {
  if (psiDelta < 0) return `Already at the lowest setting, ${pressure}`;
  if (psiDelta > 0) return `Already at the highest setting, ${pressure}`;
  if (thinnerDelta < 0) return 'This mix has no thinner to leave out';
  return `Already at the limit of ${THINNER_DROPS_RANGE.max} thinner drops`;
}

export function previewFix(
  form: MixFormValue,
  adjustment: Adjustment,
  pressureUnit: PressureUnit,
): FixPreview {
  const invalidField = findInvalidField(form);
  if (invalidField) return { lines: [`Check the ${invalidField} in the calculator first`] };

  const nextInput = applyAdjustment(form.input, adjustment);
  const nextResult = calculateMix(nextInput);
  const pressure = formatPressure(form.input.psi, pressureUnit);
  const nextPressure = formatPressure(nextInput.psi, pressureUnit);
  const drops = formatShortDrops(calculateMix(form.input));
  const nextDrops = formatShortDrops(nextResult);

  const lines: string[] = [];
  if (nextPressure !== pressure) lines.push(`From ${pressure} to ${nextPressure}`);
  if (nextDrops !== drops) lines.push(`Drops from ${drops} to ${nextDrops}`);
  if (lines.length === 0) return { lines: [describeLimit(adjustment, pressure)] };

  const message = `Now ${formatDrops(nextResult)} at ${nextPressure}`;
  return { lines, outcome: { input: nextInput, message } };
}
