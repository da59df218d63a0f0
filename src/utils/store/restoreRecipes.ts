import type { MergePlan } from '@/utils/backup/planRestore';
import type { Backup } from '@/utils/backup/readBackup';
import { getFileNames } from '@/utils/recipes/getFileNames';
import type { Photo, Recipe } from '@/utils/recipes/recipe';

import type { AppThunk } from './AppThunk';
import { createPhotoFileName, deletePhotoFiles } from './photoThunks';

/**
 * For each recipe: writes its photo files, then its record, then deletes the files that it
 * replaced. An interruption at any point therefore leaves the stored recipe whole.
 */
export function restoreRecipes(
  plan: MergePlan<Recipe>,
  readPhoto: Backup['readPhoto'],
  reportStep: () => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { photoStore, repositories }) => {
    const ownerIds = new Map<string, string>();

    function registerOwner({ id, photos }: Recipe): void {
      for (const { fileName } of photos) ownerIds.set(fileName, id);
    }

    async function canUseFileName(fileName: string, recipeId: string): Promise<boolean> {
      if (ownerIds.has(fileName)) return ownerIds.get(fileName) === recipeId;
      // A file with no known owner remains from an interrupted restore, unless an unreadable
      // recipe could own it.
      return !plan.hasUnreadableRecords || !(await photoStore.hasFile(fileName));
    }

    async function writeRecipe(recipe: Recipe): Promise<Recipe> {
      const writtenFileNames: string[] = [];
      try {
        const photos: Photo[] = [];
        for (const photo of recipe.photos) {
          const canKeepName = await canUseFileName(photo.fileName, recipe.id);
          const fileName = canKeepName ? photo.fileName : createPhotoFileName();
          photos.push({ ...photo, fileName });

          // A photo file never changes, so the one that the stored version owns is kept.
          const isStored = ownerIds.has(fileName) && (await photoStore.hasFile(fileName));
          const bytes = isStored ? undefined : await readPhoto(photo.fileName);
          if (bytes) {
            writtenFileNames.push(fileName);
            await photoStore.writeBytes(fileName, bytes);
          }
        }
        const restoredRecipe = { ...recipe, photos };
        await repositories.recipes.save(restoredRecipe);
        return restoredRecipe;
      } catch (error) {
        await dispatch(deletePhotoFiles(writtenFileNames));
        throw error;
      }
    }

    plan.storedRecords.forEach(registerOwner);

    for (const recipe of plan.recordsToWrite) {
      const restoredRecipe = await writeRecipe(recipe);
      registerOwner(restoredRecipe);

      const fileNames = getFileNames(restoredRecipe.photos);
      const previousFileNames = getFileNames(plan.storedRecords.get(recipe.id)?.photos);
      await dispatch(
        deletePhotoFiles(previousFileNames.filter((name) => !fileNames.includes(name))),
      );
      await reportStep();
    }
  };
}
