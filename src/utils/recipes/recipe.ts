import { z } from 'zod/v3';

import { mixInputSchema } from '@/utils/mix/mixInput';
import { createRangeSchema, type Range } from '@/utils/mix/ranges';
import { idSchema } from '@/utils/text/id';
import { createTextSchema, integerSchema } from '@/utils/text/valueSchemas';

export const MAX_RECIPE_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_LAYER_LABEL_LENGTH = 60;
export const MAX_COLOR_NAME_LENGTH = 40;
export const MAX_LAYER_COUNT = 50;
export const MAX_COLOR_COUNT = 6;
export const MAX_PHOTO_COUNT = 6;
export const COLOR_PARTS_RANGE: Range = { min: 1, max: 20 };

export const STAGES = ['primer', 'base', 'highlight', 'varnish', 'other'] as const;

export const layerColorSchema = z.object({
  name: createTextSchema(MAX_COLOR_NAME_LENGTH).min(1),
  swatch: z.string().regex(/^#[0-9A-F]{6}$/i),
  parts: createRangeSchema(COLOR_PARTS_RANGE).int(),
});

export const layerSchema = z.object({
  id: idSchema,
  stage: z.enum(STAGES),
  label: createTextSchema(MAX_LAYER_LABEL_LENGTH),
  colors: z.array(layerColorSchema).max(MAX_COLOR_COUNT),
  input: mixInputSchema,
});

export const photoSchema = z.object({
  /** Relative to the photo directory, because the iOS container path changes on update. */
  fileName: z.string().regex(/^[\w-]{1,64}\.jpg$/),
  width: integerSchema.positive(),
  height: integerSchema.positive(),
});

export const recipeSchema = z.object({
  id: idSchema,
  name: createTextSchema(MAX_RECIPE_NAME_LENGTH).min(1),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  layers: z.array(layerSchema).min(1).max(MAX_LAYER_COUNT),
  photos: z.array(photoSchema).max(MAX_PHOTO_COUNT),
  createdAt: integerSchema.nonnegative(),
  updatedAt: integerSchema.nonnegative(),
});

export type Stage = (typeof STAGES)[number];
export type LayerColor = z.infer<typeof layerColorSchema>;
export type Layer = z.infer<typeof layerSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type Recipe = z.infer<typeof recipeSchema>;
