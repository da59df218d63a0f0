import { NOZZLE_SIZES } from '@/utils/mix/mixInput';
import { BUILT_IN_PAINTS } from '@/utils/paints/paintCatalog';
import { STAGES, type Layer, type Recipe } from '@/utils/recipes/recipe';

import { createSampleInput } from './createSampleInput';

const ADJECTIVES = ['Cobalt', 'Rusty', 'Winter', 'Desert', 'Candy', 'Ébène', 'Weathered', 'Jade'];
const SUBJECTS = ['tank', 'knight', 'Spitfire', 'mecha', 'dragon', 'Jäger', 'frigate', 'ガンダム'];
const COLOR_NAMES = ['Blue', 'Ochre', 'Olive', 'Crimson', 'Ivory', 'Gunmetal', 'Umber', 'Violet'];
const NOTES = [
  '',
  'Two light coats, ten minutes apart.',
  'Mask the canopy first. Spray from above at a low angle, then seal it before weathering.',
];
const FIRST_TIMESTAMP = Date.UTC(2020, 0, 1);
const TIME_SPAN_MINUTES = 6 * 365 * 24 * 60;

type RecipeShape = {
  layerCount?: number;
  /** Without it, the notes are at most two sentences long. */
  notesLength?: number;
};

/** The same `seed` gives the same recipes. */
export function generateRecipes(
  recipeCount: number,
  seed = 1,
  { layerCount = 4, notesLength }: RecipeShape = {},
): Recipe[] {
  let state = seed;

  /** The Park–Miller generator. */
  function generateInteger(limit: number): number {
    state = (state * 48271) % 2147483647;
    return state % limit;
  }

  function pickItem<T>(items: readonly T[]): T {
    const item = items[generateInteger(items.length)];
    if (item === undefined) throw new Error('pickItem was called with empty items');
    return item;
  }

  function generateNotes(): string {
    let notes = pickItem(NOTES);
    while (notes.length < (notesLength ?? 0)) {
      notes += `\n${pickItem(ADJECTIVES)} ${pickItem(SUBJECTS)}: ${pickItem(NOTES)}`;
    }
    return notes.slice(0, notesLength);
  }

  function generateLayers(recipeId: string): Layer[] {
    return Array.from({ length: layerCount }, (_, index) => ({
      id: `${recipeId}-${index}`,
      stage: STAGES[index] ?? 'other',
      label: '',
      colors: Array.from({ length: 1 + generateInteger(2) }, () => ({
        name: `${pickItem(COLOR_NAMES)} ${generateInteger(100)}`,
        swatch: `#${generateInteger(0x1000000).toString(16).padStart(6, '0')}`,
        parts: 1 + generateInteger(3),
      })),
      input: createSampleInput(pickItem(BUILT_IN_PAINTS).id, {
        nozzleMm: pickItem(NOZZLE_SIZES),
        psi: 12 + generateInteger(20),
      }),
    }));
  }

  return Array.from({ length: recipeCount }, (_, index) => {
    const id = `generated-${seed}-${index}`;
    const timestamp = FIRST_TIMESTAMP + generateInteger(TIME_SPAN_MINUTES) * 60_000;
    return {
      id,
      name: `${pickItem(ADJECTIVES)} ${pickItem(SUBJECTS)} ${index + 1}`,
      notes: generateNotes(),
      layers: generateLayers(id),
      photos: [],
      createdAt: timestamp,
      updatedAt: timestamp,
    };
  });
}
