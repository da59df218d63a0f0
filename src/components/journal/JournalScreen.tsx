import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AirbrushCup } from '@/components/common/AirbrushCup';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { useAppDispatch, useAppSelector } from '@/components/common/storeHooks';
import { TabHeader } from '@/components/common/TabHeader';
import { SCREEN_PADDING } from '@/components/common/theme';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import type { Recipe } from '@/utils/recipes/recipe';
import { createBlankDraft } from '@/utils/recipes/recipeDraft';
import { selectHasRecipes, selectUnreadableRecipeCount } from '@/utils/store/journalSlice';
import { loadJournal } from '@/utils/store/journalThunks';
import { formatCount } from '@/utils/text/formatCount';

import { JournalGate } from './JournalGate';
import { RecipeList } from './RecipeList';

export function JournalScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const hasRecipes = useAppSelector(selectHasRecipes);
  const unreadableCount = useAppSelector(selectUnreadableRecipeCount);
  const openRecipe = useCallback(
    ({ id }: Recipe) => navigation.navigate('RecipeDetail', { recipeId: id }),
    [navigation],
  );

  return (
    <Screen>
      <TabHeader title="Journal">
        <IconButton
          icon="plus"
          label="New recipe"
          onPress={() => navigation.navigate('RecipeEditor', { draft: createBlankDraft() })}
        />
      </TabHeader>
      <JournalGate>
        {unreadableCount > 0 && (
          <View style={styles.banner}>
            <Banner
              title={`${formatCount(unreadableCount, 'recipe')} couldn't be read`}
              message="Nothing was deleted. Updating Skimdrop may help."
              action={{ label: 'Retry', onPress: () => dispatch(loadJournal()) }}
            />
          </View>
        )}
        {hasRecipes && <RecipeList onSelect={openRecipe} />}
        {!hasRecipes && unreadableCount === 0 && (
          <EmptyState
            illustration={<AirbrushCup width={148} />}
            title="No recipes yet"
            message="When a mix sprays well, save it here and repeat it any time."
          >
            <Button
              label="Open the calculator"
              onPress={() => navigation.navigate('Tabs', { screen: 'Calculator' })}
            />
          </EmptyState>
        )}
      </JournalGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
});
