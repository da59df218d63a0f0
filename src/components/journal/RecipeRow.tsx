import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { RADII } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';
import { useControlColor } from '@/components/common/useControlColor';
import type { Recipe } from '@/utils/recipes/recipe';
import { formatRecipeBrands } from '@/utils/recipes/summarizeRecipe';
import { formatCount } from '@/utils/text/formatCount';
import { formatRelativeDate } from '@/utils/text/formatDate';

import { RecipePhoto } from './RecipePhoto';
import { RecipeStripes } from './RecipeStripes';

export const THUMBNAIL_SIZE = 72;

type RecipeRowProps = { recipe: Recipe; onPress: (recipe: Recipe) => void };

export const RecipeRow = memo(function RecipeRow({ recipe, onPress }: RecipeRowProps): ReactNode {
  const backgroundColor = useControlColor();
  const [firstPhoto] = recipe.photos;
  const brands = formatRecipeBrands(recipe);
  const summary = `${formatCount(recipe.layers.length, 'layer')} · ${formatRelativeDate(recipe.updatedAt)}`;

  return (
    <Touchable
      aria-label={`${recipe.name}, ${brands}, ${summary}`}
      onPress={() => onPress(recipe)}
      style={[styles.row, { backgroundColor }]}
    >
      <View style={styles.thumbnail}>
        {firstPhoto ? (
          <RecipePhoto
            fileName={firstPhoto.fileName}
            label={`Photo of ${recipe.name}`}
            size="thumbnail"
          />
        ) : (
          <RecipeStripes recipe={recipe} />
        )}
      </View>
      <View style={styles.text}>
        <Text weight="semibold" numberOfLines={2}>
          {recipe.name}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {brands}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {summary}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="onSurfaceVariant" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 8,
    padding: 12,
    borderRadius: RADII.card,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: RADII.control,
  },
  text: { flex: 1, gap: 2, marginLeft: 12 },
});
