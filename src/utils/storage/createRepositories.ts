import { customPaintSchema, type CustomPaint } from '@/utils/paints/paint';
import { tuningSchema, type Tuning } from '@/utils/paints/tuning';
import { recipeSchema, type Recipe } from '@/utils/recipes/recipe';
import { recipeDraftSchema, type RecipeDraft } from '@/utils/recipes/recipeDraft';
import type { KeyValueStorage } from '@/utils/services/KeyValueStorage';

import { createRepository, type Repository } from './createRepository';
import { shareKeyListings } from './shareKeyListings';

export const RECIPE_KEY_PREFIX = 'recipe:';

export type Repositories = {
  drafts: Repository<RecipeDraft>;
  recipes: Repository<Recipe>;
  customPaints: Repository<CustomPaint>;
  tunings: Repository<Tuning>;
};

export function createRepositories(deviceStorage: KeyValueStorage): Repositories {
  const storage = shareKeyListings(deviceStorage);
  return {
    drafts: createRepository(storage, 'draft:', recipeDraftSchema),
    recipes: createRepository(storage, RECIPE_KEY_PREFIX, recipeSchema),
    customPaints: createRepository(storage, 'paint:', customPaintSchema),
    tunings: createRepository(storage, 'tuning:', tuningSchema),
  };
}
