import { getCardFileName } from '@/utils/recipes/card/getCardFileName';
import { renderRecipeCard, type CardAssets } from '@/utils/recipes/card/renderRecipeCard';
import type { Recipe } from '@/utils/recipes/recipe';
import type { Services } from '@/utils/services/Services';
import type { Settings } from '@/utils/settings/settings';

import type { AppThunk } from './AppThunk';

const PDF_TIMEOUT_MS = 30_000;

/** An unreadable file is omitted: the card then has no photo, or uses the system font. */
async function loadCardAssets(
  { photos: [photo] }: Recipe,
  { pdfMaker, photoStore }: Services,
): Promise<CardAssets> {
  const [fonts, photoBase64] = await Promise.all([
    pdfMaker.loadFonts().catch(() => []),
    photo && photoStore.readBase64(photo.fileName).catch(() => undefined),
  ]);
  return { fonts, photoBase64 };
}

async function printCard(recipe: Recipe, settings: Settings, services: Services): Promise<string> {
  const assets = await loadCardAssets(recipe, services);
  return services.pdfMaker.createPdf({
    html: renderRecipeCard(recipe, settings, assets),
    pageSize: settings.pageSize,
    fileName: getCardFileName(recipe.name),
  });
}

/** Resolves to the URI of the PDF. Rejects on a failure and after `PDF_TIMEOUT_MS`. */
export function createRecipePdf(recipe: Recipe): AppThunk<Promise<string>> {
  return (_dispatch, getState, services) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(new Error(`The PDF of recipe "${recipe.id}" timed out after ${PDF_TIMEOUT_MS} ms`));
      }, PDF_TIMEOUT_MS);

      printCard(recipe, getState().settings, services)
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
}
