import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AirbrushCup } from '@/components/common/AirbrushCup';
import { EmptyState } from '@/components/common/EmptyState';
import { Sheet } from '@/components/common/Sheet';
import { useAppDispatch, useAppSelector } from '@/components/common/storeHooks';
import { TextLink } from '@/components/common/TextLink';
import { JournalGate } from '@/components/journal/JournalGate';
import { RecipeList } from '@/components/journal/RecipeList';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import type { MixInput } from '@/utils/mix/mixInput';
import { appendMix, canAddLayer, LAYER_LIMIT_MESSAGE } from '@/utils/recipes/editDraft';
import type { Recipe } from '@/utils/recipes/recipe';
import { createDraftFromRecipe } from '@/utils/recipes/recipeDraft';
import { selectHasRecipes } from '@/utils/store/journalSlice';
import { noticeShown } from '@/utils/store/noticeSlice';
import { createId } from '@/utils/text/id';

type AddToRecipeLinkProps = { input: MixInput };

/** Replaces the editor with that of a chosen recipe, which gets `input` as its last layer. */
export function AddToRecipeLink({ input }: AddToRecipeLinkProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const hasRecipes = useAppSelector(selectHasRecipes);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addToRecipe(recipe: Recipe): void {
    setIsSheetOpen(false);
    const draft = { ...createDraftFromRecipe(recipe), hasChanges: true };
    if (canAddLayer(draft)) {
      navigation.replace('RecipeEditor', { draft: appendMix(draft, input, createId()) });
    } else {
      dispatch(noticeShown(LAYER_LIMIT_MESSAGE));
    }
  }

  return (
    <View style={styles.link}>
      <TextLink label="Add to an existing recipe instead" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title="Add to a recipe" onClose={() => setIsSheetOpen(false)}>
          <JournalGate>
            {hasRecipes ? (
              <RecipeList onSelect={addToRecipe} />
            ) : (
              <EmptyState
                illustration={<AirbrushCup width={148} />}
                title="No recipes yet"
                message="Close this sheet and save the mix as your first recipe."
              />
            )}
          </JournalGate>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center' },
});
