import { z } from 'zod/v3';

import type { MixInput } from '@/utils/mix/mixInput';
import { createId } from '@/utils/text/id';

import {
  layerSchema,
  MAX_LAYER_COUNT,
  photoSchema,
  recipeSchema,
  type Recipe,
  type Stage,
} from './recipe';

// A draft holds text as typed, including text that a saved recipe would reject.
const draftLayerSchema = layerSchema.extend({
  label: z.string(),
  invalidText: z.object({ temperature: z.string(), humidity: z.string() }).partial(),
});

export const recipeDraftSchema = recipeSchema.pick({ id: true, photos: true }).extend({
  name: z.string(),
  notes: z.string(),
  layers: z.array(draftLayerSchema).max(MAX_LAYER_COUNT),
  /** The timestamps of the stored recipe under edit. A new recipe has none. */
  savedVersion: recipeSchema.pick({ createdAt: true, updatedAt: true }).optional(),
  hasChanges: z.boolean(),
  /** The photo files to delete if the draft is discarded. */
  addedFileNames: z.array(photoSchema.shape.fileName),
  /** The photo files to delete once the draft is saved. */
  removedFileNames: z.array(photoSchema.shape.fileName),
});

export type DraftLayer = z.infer<typeof draftLayerSchema>;
export type RecipeDraft = z.infer<typeof recipeDraftSchema>;

export function createDraftLayer(id: string, stage: Stage, input: MixInput): DraftLayer {
  return { id, stage, label: '', colors: [], input, invalidText: {} };
}

export function createBlankDraft(): RecipeDraft {
  return {
    id: createId(),
    name: '',
    notes: '',
    photos: [],
    layers: [],
    hasChanges: false,
    addedFileNames: [],
    removedFileNames: [],
  };
}

export function createDraftFromMix(input: MixInput): RecipeDraft {
  return { ...createBlankDraft(), layers: [createDraftLayer(createId(), 'base', input)] };
}

export function createDraftFromRecipe({ createdAt, updatedAt, ...content }: Recipe): RecipeDraft {
  return {
    ...createBlankDraft(),
    ...content,
    layers: content.layers.map((layer) => ({ ...layer, invalidText: {} })),
    savedVersion: { createdAt, updatedAt },
  };
}
