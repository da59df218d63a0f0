import { z } from 'zod';

import { paintSnapshotSchema } from '@/utils/mix/mixInput';
import { idSchema } from '@/utils/text/id';

export const MAX_PAINT_NOTE_LENGTH = 500;

const profileSchema = paintSnapshotSchema.omit({ correctionFactor: true }).extend({ id: idSchema });

export const builtInPaintSchema = profileSchema.extend({
  isBuiltIn: z.literal(true),
  sourceKind: z.enum(['manufacturer', 'guide', 'estimate']),
  brandThinnerName: z.string().optional(),
});

export const customPaintSchema = profileSchema.extend({
  isBuiltIn: z.literal(false),
  note: z.string().max(MAX_PAINT_NOTE_LENGTH),
  createdAt: z.int().nonnegative(),
  updatedAt: z.int().nonnegative(),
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
