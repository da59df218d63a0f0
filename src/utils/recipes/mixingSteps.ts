import { calculateMix } from '@/utils/mix/calculateMix';
import { formatPaintName, THINNER_LABELS } from '@/utils/mix/formatMix';
import type { MixInput } from '@/utils/mix/mixInput';
import type { Range } from '@/utils/mix/ranges';
import { splitDrops } from '@/utils/mix/splitDrops';
import { findBuiltInPaint } from '@/utils/paints/paintCatalog';
import { createDecimalFieldSchema } from '@/utils/text/fieldSchemas';

import { getColorDrops } from './getColorDrops';
import type { Layer } from './recipe';

const BATCH_ML_RANGE: Range = { min: 1, max: 100 };

export const batchVolumeSchema = createDecimalFieldSchema(
  BATCH_ML_RANGE,
  1,
  `Enter a volume from ${BATCH_ML_RANGE.min} to ${BATCH_ML_RANGE.max} ml.`,
);

export type ColoredMix = Pick<Layer, 'input' | 'colors'>;

export type MixingStep = {
  kind: 'thinner' | 'flowImprover' | 'paint';
  title: string;
  detail: string;
  swatch?: string;
  /** In drops, or in ml for a batch. */
  amount: number;
};

/** In mixing order: thinner, flow improver, paint. */
type Amounts = readonly number[];

function getThinnerName({ paintId, paintSnapshot, thinner }: MixInput): string {
  // The brand thinner of a lacquer paint is itself a lacquer thinner.
  const isBrandProduct =
    thinner === 'brand' || (thinner === 'lacquer' && paintSnapshot.chemistry === 'lacquer');
  const productName = isBrandProduct ? findBuiltInPaint(paintId)?.brandThinnerName : undefined;
  return productName ?? THINNER_LABELS[thinner];
}

function getDropAmounts(input: MixInput): Amounts {
  const { thinnerDrops, paintDrops } = calculateMix(input);
  return [thinnerDrops, input.flowImproverDrops ?? 0, paintDrops];
}

function buildPaintSteps({ input, colors }: ColoredMix, amount: number): MixingStep[] {
  const detail = formatPaintName(input.paintSnapshot);
  if (colors.length === 0) return [{ kind: 'paint', title: 'Paint', detail, amount }];

  return getColorDrops(colors, amount).map(({ name, swatch, dropCount }) => ({
    kind: 'paint',
    title: name,
    detail,
    swatch,
    amount: dropCount,
  }));
}

function buildSteps(mix: ColoredMix, amounts: Amounts): MixingStep[] {
  const [thinnerAmount = 0, flowImproverAmount = 0, paintAmount = 0] = amounts;
  const additiveSteps: MixingStep[] = [
    {
      kind: 'thinner',
      title: 'Thinner',
      detail: `${getThinnerName(mix.input)} goes in first`,
      amount: thinnerAmount,
    },
    {
      kind: 'flowImprover',
      title: 'Flow improver',
      detail: 'Slows drying on the needle',
      amount: flowImproverAmount,
    },
  ];
  return [
    ...additiveSteps.filter(({ amount }) => amount > 0),
    ...buildPaintSteps(mix, paintAmount),
  ];
}

export function buildDropSteps(mix: ColoredMix): MixingStep[] {
  return buildSteps(mix, getDropAmounts(mix.input));
}

/** The amounts add up to `volumeMl`, in units of 0.01 ml below 10 ml and of 0.1 ml from there. */
export function buildBatchSteps(mix: ColoredMix, volumeMl: number): MixingStep[] {
  const unitsPerMl = volumeMl < 10 ? 100 : 10;
  const unitAmounts = splitDrops(Math.round(volumeMl * unitsPerMl), getDropAmounts(mix.input));
  return buildSteps(mix, unitAmounts).map((step) => ({
    ...step,
    amount: step.amount / unitsPerMl,
  }));
}
