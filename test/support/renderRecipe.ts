import type { Recipe } from '@/utils/recipes/recipe';

import { openRecipe, pressButton } from './actions';
import { buildRecipe, buildServicesWithRecipes } from './builders';
import { renderApp } from './renderApp';

export async function renderRecipeDetail(overrides: Partial<Recipe> = {}) {
  const recipe = buildRecipe(overrides);
  const services = await renderApp(await buildServicesWithRecipes([recipe]));
  await openRecipe(recipe.name);
  return services;
}

export async function renderRecipeEditor(overrides: Partial<Recipe> = {}) {
  const services = await renderRecipeDetail(overrides);
  await pressButton('Edit recipe');
  return services;
}
