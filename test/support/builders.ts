import type { MixInput } from '@/utils/mix/mixInput';
import type { CustomPaint } from '@/utils/paints/paint';
import type { Layer, Recipe } from '@/utils/recipes/recipe';
import { createRepositories } from '@/utils/storage/createRepositories';

import { FakeServices } from '../../dev/fakes/FakeServices';

/** The worked example, 10 paint : 10 thinner, with `overrides`. */
export function buildInput(overrides: Partial<MixInput> = {}): MixInput {
  return {
    paintId: 'reaper-master-series',
    paintSnapshot: buildSnapshot(),
    nozzleMm: 0.2,
    psi: 20,
    thinner: 'brand',
    envOn: false,
    tempC: 21,
    humidityPct: 50,
    totalDrops: 20,
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<MixInput['paintSnapshot']> = {}) {
  return {
    brand: 'Reaper',
    line: 'Master Series',
    viscosity: 1.6,
    chemistry: 'acrylic' as const,
    ...overrides,
  };
}

export function buildLayer(overrides: Partial<Layer> = {}): Layer {
  return { id: 'layer-1', stage: 'base', label: '', colors: [], input: buildInput(), ...overrides };
}

export function buildPhoto(fileName = 'tank.jpg') {
  return { fileName, width: 2048, height: 1536 };
}

export function buildRecipe(overrides: Partial<Recipe> = {}): Recipe {
  const timestamp = new Date(2026, 11, 28, 12).getTime();
  return {
    id: 'tank',
    name: 'Desert tank',
    notes: '',
    layers: [buildLayer()],
    photos: [],
    createdAt: timestamp,
    updatedAt: timestamp,
    ...overrides,
  };
}

export function buildCustomPaint(overrides: Partial<CustomPaint> = {}): CustomPaint {
  return {
    id: 'craft',
    brand: 'Acme',
    line: 'Craft',
    viscosity: 2,
    chemistry: 'acrylic',
    isBuiltIn: false,
    note: '',
    createdAt: 1,
    updatedAt: 1,
    ...overrides,
  };
}

/** Returns services that store `recipes` and a three-byte file for each photo. */
export async function buildServicesWithRecipes(recipes: Recipe[]) {
  const services = new FakeServices();
  const repositories = createRepositories(services.storage);
  for (const recipe of recipes) {
    await repositories.recipes.save(recipe);
    for (const { fileName } of recipe.photos) {
      await services.photoStore.writeBytes(fileName, Uint8Array.of(1, 2, 3));
    }
  }
  services.storage.writtenKeys.length = 0;
  return services;
}
