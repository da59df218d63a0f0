import * as v from 'valibot';

import { mixInputSchema } from '@/utils/mix/mixInput';
import { createIntegerSchema, type Range } from '@/utils/mix/ranges';
import { idSchema } from '@/utils/text/id';
import { createNameSchema, createTextSchema, wholeNumberSchema } from '@/utils/text/valueSchemas';

export const MAX_RECIPE_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_LAYER_LABEL_LENGTH = 60;
export const MAX_COLOR_NAME_LENGTH = 40;
export const MAX_LAYER_COUNT = 50;
export const MAX_COLOR_COUNT = 6;
export const MAX_PHOTO_COUNT = 6;
export const COLOR_PARTS_RANGE: Range = { min: 1, max: 20 };

export const STAGES = ['primer', 'base', 'highlight', 'varnish', 'other'] as const;

const layerColorSchema = v.object({
  name: createNameSchema(MAX_COLOR_NAME_LENGTH),
  swatch: v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/i)),
  parts: createIntegerSchema(COLOR_PARTS_RANGE),
});

export const layerSchema = v.object({
  id: idSchema,
  stage: v.picklist(STAGES),
  label: createTextSchema(MAX_LAYER_LABEL_LENGTH),
  colors: v.pipe(v.array(layerColorSchema), v.maxLength(MAX_COLOR_COUNT)),
  input: mixInputSchema,
});

export const photoSchema = v.object({
  /** Relative to the photo directory, because the iOS container path changes on update. */
  fileName: v.pipe(v.string(), v.regex(/^[\w-]{1,64}\.jpg$/)),
  width: v.pipe(wholeNumberSchema, v.minValue(1)),
  height: v.pipe(wholeNumberSchema, v.minValue(1)),
});

export const recipeSchema = v.object({
  id: idSchema,
  name: createNameSchema(MAX_RECIPE_NAME_LENGTH),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  layers: v.pipe(v.array(layerSchema), v.nonEmpty(), v.maxLength(MAX_LAYER_COUNT)),
  photos: v.pipe(v.array(photoSchema), v.maxLength(MAX_PHOTO_COUNT)),
  createdAt: wholeNumberSchema,
  updatedAt: wholeNumberSchema,
});

export type Stage = (typeof STAGES)[number];
export type LayerColor = v.InferOutput<typeof layerColorSchema>;
export type Layer = v.InferOutput<typeof layerSchema>;
export type Photo = v.InferOutput<typeof photoSchema>;
export type Recipe = v.InferOutput<typeof recipeSchema>;
