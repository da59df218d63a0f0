import * as v from 'valibot';

import { paintSnapshotSchema } from '@/utils/mix/mixInput';
import { idSchema } from '@/utils/text/id';
import { createTextSchema, wholeNumberSchema } from '@/utils/text/valueSchemas';

export const MAX_PAINT_NOTE_LENGTH = 500;

const profileSchema = v.object({
  ...v.omit(paintSnapshotSchema, ['correctionFactor']).entries,
  id: idSchema,
});

export const builtInPaintSchema = v.object({
  ...profileSchema.entries,
  isBuiltIn: v.literal(true),
  sourceKind: v.picklist(['manufacturer', 'guide', 'estimate']),
  brandThinnerName: v.optional(v.string()),
});

export const customPaintSchema = v.object({
  ...profileSchema.entries,
  isBuiltIn: v.literal(false),
  note: createTextSchema(MAX_PAINT_NOTE_LENGTH),
  createdAt: wholeNumberSchema,
  updatedAt: wholeNumberSchema,
});

export type BuiltInPaint = v.InferOutput<typeof builtInPaintSchema>;
export type CustomPaint = v.InferOutput<typeof customPaintSchema>;
export type Paint = BuiltInPaint | CustomPaint;
export type SourceKind = BuiltInPaint['sourceKind'];

export const SOURCE_KIND_LABELS: Record<SourceKind, string> = {
  manufacturer: 'From the maker',
  guide: 'From guides',
  estimate: 'Estimate',
};
