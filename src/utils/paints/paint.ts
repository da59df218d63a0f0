import { z } from 'zod/v3';

import { paintSnapshotSchema } from '@/utils/mix/mixInput';
import { idSchema } from '@/utils/text/id';
import { createTextSchema, integerSchema } from '@/utils/text/valueSchemas';

export const MAX_PAINT_NOTE_LENGTH = 500;

const profileSchema = paintSnapshotSchema.omit({ correctionFactor: true }).extend({ id: idSchema });

export const builtInPaintSchema = profileSchema.extend({
  isBuiltIn: z.literal(true),
  sourceKind: z.enum(['manufacturer', 'guide', 'estimate']),
  brandThinnerName: z.string().optional(),
});

export const customPaintSchema = profileSchema.extend({
  isBuiltIn: z.literal(false),
  note: createTextSchema(MAX_PAINT_NOTE_LENGTH),
  createdAt: integerSchema.nonnegative(),
  updatedAt: integerSchema.nonnegative(),
});

export type BuiltInPaint = z.infer<typeof builtInPaintSchema>;
export type CustomPaint = z.infer<typeof customPaintSchema>;
export type Paint = BuiltInPaint | CustomPaint;
export type SourceKind = BuiltInPaint['sourceKind'];

export const SOURCE_KIND_LABELS: Record<SourceKind, string> = {
  manufacturer: 'From the maker',
  guide: 'From guides',
  estimate: 'Estimate',
};
