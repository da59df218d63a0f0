import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { renderRecipeCard } from '@/utils/recipes/card/renderRecipeCard';
import type { Recipe } from '@/utils/recipes/recipe';
import { DEFAULT_SETTINGS, type PageSize } from '@/utils/settings/settings';

const fonts = ['400Regular', '500Medium', '600SemiBold'].map((style) => ({
  weight: parseInt(style, 10),
  base64: readFileSync(
    require.resolve(`@expo-google-fonts/poppins/${style}/Poppins_${style}.ttf`),
    'base64',
  ),
}));

/** Renders the real template to PDF with Chromium, the engine of Android's web view. */
export async function printCard(
  page: Page,
  recipe: Recipe,
  { pageSize = 'A4', photoBase64 }: { pageSize?: PageSize; photoBase64?: string } = {},
) {
  const settings = { ...DEFAULT_SETTINGS, pageSize };
  await page.setContent(renderRecipeCard(recipe, settings, { fonts, photoBase64 }));
  return page.pdf({ preferCSSPageSize: true });
}
