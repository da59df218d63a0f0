import * as v from 'valibot';

import type { PaintSelection } from '@/utils/mix/mixInput';
import { CORRECTION_FACTOR_RANGE, createRangeSchema, VISCOSITY_RANGE } from '@/utils/mix/ranges';
import { idSchema } from '@/utils/text/id';
import { wholeNumberSchema } from '@/utils/text/valueSchemas';

import type { Paint } from './paint';

export const tuningSchema = v.object({
  /** The id of the tuned paint. */
  id: idSchema,
  correctionFactor: createRangeSchema(CORRECTION_FACTOR_RANGE),
  /** The viscosity that `correctionFactor` was inferred from. */
  viscosity: createRangeSchema(VISCOSITY_RANGE),
  updatedAt: wholeNumberSchema,
});

export type Tuning = v.InferOutput<typeof tuningSchema>;

/** A tuning applies only while the paint has the viscosity that it was inferred from. */
export function findTuning(paint: Paint, tunings: readonly Tuning[]): Tuning | undefined {
  return tunings.find(({ id, viscosity }) => id === paint.id && viscosity === paint.viscosity);
}

/** Takes a snapshot of `paint`, including its correction factor if it is tuned. */
export function createPaintSelection(paint: Paint, tunings: readonly Tuning[]): PaintSelection {
  const { id, brand, line, viscosity, chemistry } = paint;
  const tuning = findTuning(paint, tunings);
  const snapshot = { brand, line, viscosity, chemistry };
  return {
    paintId: id,
    paintSnapshot: tuning ? { ...snapshot, correctionFactor: tuning.correctionFactor } : snapshot,
  };
}
