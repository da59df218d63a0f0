import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { useAppDispatch, useAppSelector } from '@/components/common/storeHooks';
import { Text } from '@/components/common/Text';
import type { RootScreenProps } from '@/components/navigation/routes';
import { STAGE_LABELS } from '@/utils/recipes/formatLayer';
import type { Layer } from '@/utils/recipes/recipe';
import { mixLoaded } from '@/utils/store/calculatorSlice';
import { selectRecipe } from '@/utils/store/journalSlice';
import { formatCount } from '@/utils/text/formatCount';
import { formatDate } from '@/utils/text/formatDate';

import { LayerCard } from './LayerCard';
import { RecipeActions } from './RecipeActions';
import { RecipeDetailFooter } from './RecipeDetailFooter';
import { RecipeHero } from './RecipeHero';

export function RecipeDetailScreen({
  navigation,
  route,
}: RootScreenProps<'RecipeDetail'>): ReactNode {
  const dispatch = useAppDispatch();
  const recipe = useAppSelector((state) => selectRecipe(state, route.params.recipeId));

  function loadLayer({ input, stage }: Layer): void {
    dispatch(mixLoaded({ input, message: `${STAGE_LABELS[stage]} layer loaded` }));
    navigation.popTo('Tabs', { screen: 'Calculator' });
  }

  // The screen stays mounted for its closing animation after the recipe is deleted.
  if (!recipe) return <Screen />;
  return (
    <Screen>
      <ScreenHeader>
        <RecipeActions recipe={recipe} />
      </ScreenHeader>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <RecipeHero key={recipe.updatedAt} recipe={recipe} />
        <View style={styles.summary}>
          <Text role="heading" variant="title">
            {recipe.name}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {`${formatCount(recipe.layers.length, 'layer')} · Updated ${formatDate(recipe.updatedAt)}`}
          </Text>
          {recipe.notes !== '' && (
            <Text selectable style={styles.notes}>
              {recipe.notes}
            </Text>
          )}
        </View>
        {recipe.layers.map((layer, index) => (
          <LayerCard
            key={layer.id}
            layer={layer}
            layerNumber={index + 1}
            onLoad={() => loadLayer(layer)}
          />
        ))}
      </ScreenScrollView>
      <RecipeDetailFooter recipe={recipe} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8 },
  summary: { padding: 4 },
  notes: { marginTop: 8 },
});
