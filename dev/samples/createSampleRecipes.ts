import type { MixInput } from '@/utils/mix/mixInput';
import type { Layer, Recipe, Stage } from '@/utils/recipes/recipe';
import { createId } from '@/utils/text/id';

import { createSampleInput } from './createSampleInput';

const DAY_MS = 24 * 60 * 60 * 1000;

type SampleColor = [name: string, swatch: string, parts?: number];

function createLayer(
  stage: Stage,
  paintId: string,
  colors: SampleColor[],
  overrides: Partial<MixInput> = {},
): Layer {
  return {
    id: createId(),
    stage,
    label: '',
    colors: colors.map(([name, swatch, parts = 1]) => ({ name, swatch, parts })),
    input: createSampleInput(paintId, overrides),
  };
}

function createRecipe(name: string, ageInDays: number, notes: string, layers: Layer[]): Recipe {
  const timestamp = Date.now() - ageInDays * DAY_MS;
  return {
    id: createId(),
    name,
    notes,
    layers,
    photos: [],
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function createSampleRecipes(): Recipe[] {
  const skyBlueMix: SampleColor[] = [
    ['Sky blue', '#5C8FD3', 2],
    ['White', '#D9DDE6'],
  ];
  const darkEarthMix: SampleColor[] = [
    ['XF-52', '#7B5C3A', 2],
    ['XF-49', '#8C7A4B'],
  ];

  return [
    createRecipe('Cobalt power armor', 0, 'Two light base coats. Highlight from above.', [
      createLayer('primer', 'vallejo-surface-primer', [['Black', '#282B33']], {
        psi: 25,
        nozzleMm: 0.4,
      }),
      createLayer('base', 'citadel-base', [['Deep blue', '#17417F']]),
      createLayer('highlight', 'citadel-layer', skyBlueMix, {
        psi: 16,
        nozzleMm: 0.2,
        thinnerOverride: 11,
        flowImproverDrops: 1,
      }),
      createLayer('varnish', 'vallejo-varnish', [['Satin', '#D9DDE6']], { nozzleMm: 0.4 }),
    ]),
    createRecipe('Spitfire Mk I camouflage', 1, 'Raise the masks on putty for a soft edge.', [
      createLayer('base', 'tamiya-x-xf', darkEarthMix, { psi: 18 }),
      createLayer('other', 'tamiya-x-xf', [['XF-81', '#47533A']], { psi: 15, nozzleMm: 0.2 }),
      createLayer('other', 'tamiya-x-xf', [['XF-21', '#B4C4A5']], { envOn: true, tempC: 24 }),
    ]),
    createRecipe('Candy red mecha', 4, 'Let the silver cure overnight.', [
      createLayer('primer', 'mr-hobby-mr-surfacer', [['Black 1500', '#2F3034']]),
      createLayer('base', 'mr-hobby-mr-color', [['C8 Silver', '#B9BCC2']], { psi: 15 }),
      createLayer('other', 'mr-hobby-mr-color', [['C47 Clear red', '#A6122A']], { psi: 15 }),
      createLayer('highlight', 'mr-hobby-mr-color', [['C158 Red', '#E23A4F']], { psi: 14 }),
    ]),
    createRecipe('Desert tank', 11, 'Keep the shadow coat visible around the wheels.', [
      createLayer('primer', 'badger-stynylrez', [['Red brown', '#5E3A2A']], { psi: 28 }),
      createLayer('base', 'ak-interactive-3rd-gen', [['Dark sand', '#B69B5D']]),
      createLayer('highlight', 'ak-interactive-3rd-gen', [['Pale sand', '#DECD98']], { psi: 16 }),
    ]),
    createRecipe('Zenithal undercoat', 20, '', [
      createLayer('primer', 'badger-stynylrez', [['Black', '#2F3034']], { psi: 28 }),
      createLayer('base', 'badger-stynylrez', [['Gray', '#86868B']]),
      createLayer('highlight', 'liquitex-acrylic-ink', [['White', '#F1F1F1']], { psi: 14 }),
    ]),
    createRecipe('Plasma glow', 34, 'Aim at the coils and let the overspray do the rest.', [
      createLayer('base', 'vallejo-game-color', [['Turquoise', '#0F7C84']], { nozzleMm: 0.2 }),
      createLayer('highlight', 'vallejo-game-air', [['Ice blue', '#9CF2E6']], { psi: 12 }),
    ]),
  ];
}
