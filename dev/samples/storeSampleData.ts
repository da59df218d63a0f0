import type { Services } from '@/utils/services/Services';
import { createRepositories } from '@/utils/storage/createRepositories';
import { createPhotoFileName } from '@/utils/store/photoThunks';

import { createSampleRecipes } from './createSampleRecipes';
import { drawSamplePhoto } from './drawSamplePhoto';
import { generateRecipes } from './generateRecipes';

const BACKDROP_COLORS = ['#5B6B7A', '#7A6650', '#4F6B5A'];

export async function storeSampleData(services: Services, generatedCount: number): Promise<void> {
  const sampleRecipes = createSampleRecipes();
  const tankRecipe = sampleRecipes.find(({ name }) => name === 'Desert tank');

  for (const backdropColor of BACKDROP_COLORS) {
    const sourceUri = await drawSamplePhoto(backdropColor);
    const photo = await services.photoStore.importPhoto(sourceUri, createPhotoFileName());
    if (photo) tankRecipe?.photos.push(photo);
  }

  const { recipes } = createRepositories(services.storage);
  for (const recipe of [...sampleRecipes, ...generateRecipes(generatedCount)]) {
    await recipes.save(recipe);
  }
}
