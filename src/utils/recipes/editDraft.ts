import { clearThinnerOverride } from '@/utils/mix/editMixInput';
import type { MixInput } from '@/utils/mix/mixInput';

import { MAX_LAYER_COUNT, STAGES, type Photo, type Stage } from './recipe';
import { createDraftLayer, type DraftLayer, type RecipeDraft } from './recipeDraft';

export type DraftUpdate = (draft: RecipeDraft) => RecipeDraft;
export type LayerUpdate = (layer: DraftLayer) => Partial<DraftLayer>;

export const LAYER_LIMIT_MESSAGE = `A recipe holds up to ${MAX_LAYER_COUNT} layers.`;

export function canAddLayer({ layers }: RecipeDraft): boolean {
  return layers.length < MAX_LAYER_COUNT;
}

/** Returns the stage that follows the last layer: primer, base, highlight, varnish, then other. */
function getNextStage({ layers }: RecipeDraft): Stage {
  const lastLayer = layers.at(-1);
  if (!lastLayer) return 'primer';
  return STAGES[STAGES.indexOf(lastLayer.stage) + 1] ?? 'other';
}

export function insertLayer(draft: RecipeDraft, layer: DraftLayer, index: number): RecipeDraft {
  if (!canAddLayer(draft)) return draft;
  const { layers } = draft;
  return { ...draft, layers: [...layers.slice(0, index), layer, ...layers.slice(index)] };
}

export function appendMix(draft: RecipeDraft, input: MixInput, layerId: string): RecipeDraft {
  return insertLayer(
    draft,
    createDraftLayer(layerId, getNextStage(draft), input),
    draft.layers.length,
  );
}

/** A new layer continues with the paint and setup of the last one, or else of the calculator. */
export function getNextLayerInput(
  { layers }: RecipeDraft,
  calculatorInput: MixInput,
  totalDrops: number,
): MixInput {
  return clearThinnerOverride({ ...(layers.at(-1)?.input ?? calculatorInput), totalDrops });
}

/** Returns `draft` itself if `update` returns the layer itself. */
export function updateLayer(draft: RecipeDraft, layerId: string, update: LayerUpdate): RecipeDraft {
  const target = draft.layers.find(({ id }) => id === layerId);
  const changes = target && update(target);
  if (changes === target) return draft;

  const layers = draft.layers.map((layer) => (layer === target ? { ...layer, ...changes } : layer));
  return { ...draft, layers };
}

export function removeLayer(draft: RecipeDraft, layerId: string): RecipeDraft {
  return { ...draft, layers: draft.layers.filter(({ id }) => id !== layerId) };
}

export function moveLayer(draft: RecipeDraft, fromIndex: number, toIndex: number): RecipeDraft {
  const layer = draft.layers[fromIndex];
  if (!layer || !draft.layers[toIndex]) return draft;
  return insertLayer(removeLayer(draft, layer.id), layer, toIndex);
}

export function addPhoto(draft: RecipeDraft, photo: Photo): RecipeDraft {
  return {
    ...draft,
    photos: [...draft.photos, photo],
    addedFileNames: [...draft.addedFileNames, photo.fileName],
  };
}

export function removePhoto(draft: RecipeDraft, fileName: string): RecipeDraft {
  return {
    ...draft,
    photos: draft.photos.filter((photo) => photo.fileName !== fileName),
    removedFileNames: [...draft.removedFileNames, fileName],
  };
}
