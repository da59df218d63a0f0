import * as v from 'valibot';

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
const draftLayerSchema = v.object({
  ...layerSchema.entries,
  label: v.string(),
  invalidText: v.partial(v.object({ temperature: v.string(), humidity: v.string() })),
});

export const recipeDraftSchema = v.object({
  ...v.pick(recipeSchema, ['id', 'photos']).entries,
  name: v.string(),
  notes: v.string(),
  layers: v.pipe(v.array(draftLayerSchema), v.maxLength(MAX_LAYER_COUNT)),
  /** The timestamps of the stored recipe under edit. A new recipe has none. */
  savedVersion: v.optional(v.pick(recipeSchema, ['createdAt', 'updatedAt'])),
  hasChanges: v.boolean(),
  /** The photo files to delete if the draft is discarded. */
  addedFileNames: v.array(photoSchema.entries.fileName),
  /** The photo files to delete once the draft is saved. */
  removedFileNames: v.array(photoSchema.entries.fileName),
});

export type DraftLayer = v.InferOutput<typeof draftLayerSchema>;
export type RecipeDraft = v.InferOutput<typeof recipeDraftSchema>;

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
