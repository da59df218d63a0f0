import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/common/createThemedStyles';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { RADII } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';
import type { Recipe } from '@/utils/recipes/recipe';
import { formatRecipeBrands } from '@/utils/recipes/summarizeRecipe';
import { formatCount } from '@/utils/text/formatCount';
import { formatRelativeDate } from '@/utils/text/formatDate';

import { RecipePhoto } from './RecipePhoto';
import { RecipeStripes } from './RecipeStripes';

export const THUMBNAIL_SIZE = 72;

type RecipeRowProps = { recipe: Recipe; onPress: (recipe: Recipe) => void };

export const RecipeRow = memo(function RecipeRow({ recipe, onPress }: RecipeRowProps): ReactNode {
  const styles = useStyles();
  const [firstPhoto] = recipe.photos;
  const brands = formatRecipeBrands(recipe);
  const summary = `${formatCount(recipe.layers.length, 'layer')} · ${formatRelativeDate(recipe.updatedAt)}`;

  return (
    <Touchable
      aria-label={`${recipe.name}, ${brands}, ${summary}`}
      onPress={() => onPress(recipe)}
      style={styles.row}
    >
      <View style={styles.thumbnail}>
        {firstPhoto ? (
          <RecipePhoto fileName={firstPhoto.fileName} label={`Photo of ${recipe.name}`} />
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

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 8,
    padding: 12,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: RADII.control,
  },
  text: { flex: 1, gap: 2, marginLeft: 12 },
}));
