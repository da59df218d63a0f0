import { addPhoto } from '@/utils/recipes/editDraft';
import { MAX_RECIPE_NAME_LENGTH, type Recipe } from '@/utils/recipes/recipe';
import { createDraftFromRecipe, type RecipeDraft } from '@/utils/recipes/recipeDraft';
import { getRecipeContent } from '@/utils/recipes/validateDraft';
import { ignoreRejection } from '@/utils/services/ignoreRejection';
import { getRecordTimestamps } from '@/utils/storage/getRecordTimestamps';
import { appendCopySuffix } from '@/utils/text/appendCopySuffix';
import { createId } from '@/utils/text/id';

import type { AppThunk } from './AppThunk';
import { recipeSaved } from './journalSlice';
import { copyPhotos, deletePhotoFiles } from './photoThunks';

export function writeDraft(draft: RecipeDraft): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { repositories }) => repositories.drafts.save(draft);
}

function removeDraft(draftId: string, obsoleteFileNames: string[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repositories }) => {
    await ignoreRejection(repositories.drafts.remove(draftId));
    await dispatch(deletePhotoFiles(obsoleteFileNames));
  };
}

export function discardDraft(draft: RecipeDraft): AppThunk<Promise<void>> {
  return removeDraft(draft.id, draft.addedFileNames);
}

/**
 * The new photo files already exist, and the obsolete ones are deleted only after the record is
 * written. An interruption at any point therefore leaves the stored recipe whole.
 */
export function saveRecipe(draft: RecipeDraft): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repositories }) => {
    const recipe: Recipe = {
      ...getRecipeContent(draft),
      ...getRecordTimestamps(draft.savedVersion, Date.now()),
    };
    await repositories.recipes.save(recipe);
    dispatch(recipeSaved(recipe));
    await dispatch(removeDraft(draft.id, draft.removedFileNames));
  };
}

/** Returns an unsaved copy of `recipe` that has its own photo files. */
export function createDuplicateDraft(recipe: Recipe): AppThunk<Promise<RecipeDraft>> {
  return async (dispatch) => {
    const draft: RecipeDraft = {
      ...createDraftFromRecipe(recipe),
      id: createId(),
      name: appendCopySuffix(recipe.name, MAX_RECIPE_NAME_LENGTH),
      photos: [],
      savedVersion: undefined,
      hasChanges: true,
    };
    const photoCopies = await dispatch(copyPhotos(recipe.photos));
    return photoCopies.reduce(addPhoto, draft);
  };
}

/** Returns a draft that was open when the process ended. */
export function findUnsavedDraft(): AppThunk<Promise<RecipeDraft | undefined>> {
  return async (_dispatch, _getState, { repositories }) => {
    const { records: drafts } = await repositories.drafts.loadAll();
    for (const draft of drafts) {
      // Saving the draft repairs a corrupt recipe, but must not replace a possibly newer one.
      if (await repositories.recipes.isCorrupt(draft.id)) return draft;
      const recipe = await repositories.recipes.load(draft.id).catch(() => 'unreadable' as const);
      if (recipe === 'unreadable') continue;
      if (!recipe || recipe.updatedAt === draft.savedVersion?.updatedAt) return draft;

      // The draft was saved but not removed. Discarding it would delete the recipe's photo files.
      await repositories.drafts.remove(draft.id);
    }
    return undefined;
  };
}
