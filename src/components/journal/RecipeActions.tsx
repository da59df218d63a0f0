import { useState, type ReactNode } from 'react';

import { DeleteButton } from '@/components/common/DeleteButton';
import { IconButton } from '@/components/common/IconButton';
import { useAppDispatch } from '@/components/common/storeHooks';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import type { Recipe } from '@/utils/recipes/recipe';
import { createDraftFromRecipe } from '@/utils/recipes/recipeDraft';
import { createDuplicateDraft } from '@/utils/store/draftThunks';
import { deleteRecipe } from '@/utils/store/journalThunks';
import { noticeShown, STORAGE_FULL_NOTICE } from '@/utils/store/noticeSlice';

type RecipeActionsProps = { recipe: Recipe };

export function RecipeActions({ recipe }: RecipeActionsProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isDuplicating, setIsDuplicating] = useState(false);

  async function openDuplicate(): Promise<void> {
    setIsDuplicating(true);
    try {
      navigation.push('RecipeEditor', { draft: await dispatch(createDuplicateDraft(recipe)) });
    } catch {
      dispatch(noticeShown(STORAGE_FULL_NOTICE));
    }
    setIsDuplicating(false);
  }

  async function deleteAndClose(): Promise<void> {
    try {
      await dispatch(deleteRecipe(recipe));
      navigation.popTo('Tabs');
    } catch {
      dispatch(noticeShown("Couldn't delete the recipe. Try again."));
    }
  }

  return (
    <>
      <DeleteButton
        label="Delete recipe"
        title={`Delete “${recipe.name}”?`}
        message="Its layers and photos are deleted too. This can't be undone."
        onDelete={deleteAndClose}
      />
      <IconButton
        icon="content-copy"
        label="Duplicate recipe"
        color="onSurfaceVariant"
        isDisabled={isDuplicating}
        onPress={openDuplicate}
      />
      <IconButton
        icon="pencil-outline"
        label="Edit recipe"
        onPress={() =>
          navigation.navigate('RecipeEditor', { draft: createDraftFromRecipe(recipe) })
        }
      />
    </>
  );
}
