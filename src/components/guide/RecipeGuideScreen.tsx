import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { Screen } from '@/components/common/Screen';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useAppSelector } from '@/components/common/storeHooks';
import { Text } from '@/components/common/Text';
import { useChangeAnnouncement } from '@/components/common/useChangeAnnouncement';
import type { RootScreenProps } from '@/components/navigation/routes';
import { STAGE_LABELS } from '@/utils/recipes/formatLayer';
import { selectRecipe } from '@/utils/store/journalSlice';

import { MixingGuide } from './MixingGuide';

export function RecipeGuideScreen({
  navigation,
  route,
}: RootScreenProps<'RecipeGuide'>): ReactNode {
  const recipe = useAppSelector((state) => selectRecipe(state, route.params.recipeId));
  const [layerIndex, setLayerIndex] = useState(0);
  const layer = recipe?.layers[layerIndex];
  const progressText = `Layer ${layerIndex + 1} of ${recipe?.layers.length}`;
  useChangeAnnouncement(progressText);
  if (!recipe || !layer) return <Screen />;

  const nextLayer = recipe.layers[layerIndex + 1];
  const title = [STAGE_LABELS[layer.stage], layer.label].filter(Boolean).join(' · ');

  return (
    <Screen>
      <ScreenHeader title={title} exit="close">
        <Text variant="caption" color="onSurfaceVariant" maxFontScale={1.3} style={styles.progress}>
          {progressText}
        </Text>
      </ScreenHeader>
      <MixingGuide mix={layer} pageKey={layer.id} />
      <ScreenFooter>
        <Columns>
          <Button
            variant="secondary"
            label="Previous"
            isDisabled={layerIndex === 0}
            onPress={() => setLayerIndex(layerIndex - 1)}
          />
          {nextLayer ? (
            <Button
              label={
                nextLayer.stage === 'other'
                  ? 'Next layer'
                  : `Next: ${STAGE_LABELS[nextLayer.stage]}`
              }
              onPress={() => setLayerIndex(layerIndex + 1)}
            />
          ) : (
            <Button label="Finish" onPress={navigation.goBack} />
          )}
        </Columns>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingRight: 10 },
});
