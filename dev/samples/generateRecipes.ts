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
const LAYER_COUNT = 4;
const FIRST_TIMESTAMP = Date.UTC(2020, 0, 1);
const TIME_SPAN_MINUTES = 6 * 365 * 24 * 60;

/** Returns `recipeCount` four-layer recipes. The same `seed` gives the same recipes. */
export function generateRecipes(recipeCount: number, seed = 1): Recipe[] {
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

  function generateLayers(recipeId: string): Layer[] {
    return STAGES.slice(0, LAYER_COUNT).map((stage) => ({
      id: `${recipeId}-${stage}`,
      stage,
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
      notes: pickItem(NOTES),
      layers: generateLayers(id),
      photos: [],
      createdAt: timestamp,
      updatedAt: timestamp,
    };
  });
}
