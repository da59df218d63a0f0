import * as v from 'valibot';

import { findInvalidField } from '@/utils/mix/mixFormValue';
import { createOptionalFieldSchema, createRequiredFieldSchema } from '@/utils/text/fieldSchemas';
import { getFieldError } from '@/utils/text/parseValue';

import {
  MAX_LAYER_LABEL_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_RECIPE_NAME_LENGTH,
  type Recipe,
} from './recipe';
import type { DraftLayer, RecipeDraft } from './recipeDraft';

const nameSchema = createRequiredFieldSchema(MAX_RECIPE_NAME_LENGTH, 'Give the recipe a name.');
const notesSchema = createOptionalFieldSchema(MAX_NOTES_LENGTH);
const labelSchema = createOptionalFieldSchema(MAX_LAYER_LABEL_LENGTH);

export type DraftErrors = Record<'name' | 'notes' | 'layers', string | undefined>;

export function getLabelError(label: string): string | undefined {
  return getFieldError(labelSchema, label);
}

function getLayersError(layers: readonly DraftLayer[]): string | undefined {
  if (layers.length === 0) return 'Add at least one layer.';

  for (const [index, layer] of layers.entries()) {
    const invalidField = getLabelError(layer.label) ? 'label' : findInvalidField(layer);
    if (invalidField) return `Check the ${invalidField} of layer ${index + 1}.`;
  }
  return undefined;
}

export function getDraftErrors(draft: RecipeDraft): DraftErrors {
  return {
    name: getFieldError(nameSchema, draft.name),
    notes: getFieldError(notesSchema, draft.notes),
    layers: getLayersError(draft.layers),
  };
}

/** Converts a `draft` that has no errors. */
export function getRecipeContent(draft: RecipeDraft): Omit<Recipe, 'createdAt' | 'updatedAt'> {
  return {
    id: draft.id,
    name: v.parse(nameSchema, draft.name),
    notes: v.parse(notesSchema, draft.notes),
    layers: draft.layers.map(({ invalidText, ...layer }) => ({
      ...layer,
      label: v.parse(labelSchema, layer.label),
    })),
    photos: draft.photos,
  };
}
