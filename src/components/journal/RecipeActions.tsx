import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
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
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function openDuplicate(): Promise<void> {
    setIsDuplicating(true);
    try {
      navigation.push('RecipeEditor', { draft: await dispatch(createDuplicateDraft(recipe)) });
    } catch {
      dispatch(noticeShown(STORAGE_FULL_NOTICE));
    }
    setIsDuplicating(false);
  }

  async function confirmDelete(): Promise<void> {
    setIsConfirmingDelete(false);
    try {
      await dispatch(deleteRecipe(recipe));
      navigation.popTo('Tabs');
    } catch {
      dispatch(noticeShown("Couldn't delete the recipe. Try again."));
    }
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label="Delete recipe"
        color="onSurfaceVariant"
        onPress={() => setIsConfirmingDelete(true)}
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
      {isConfirmingDelete && (
        <ConfirmDialog
          title={`Delete “${recipe.name}”?`}
          message="Its layers and photos are deleted too. This can't be undone."
          confirmLabel="Delete"
          onConfirm={confirmDelete}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
