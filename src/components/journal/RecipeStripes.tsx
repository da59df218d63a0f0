import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ColorStripes } from '@/components/common/ColorStripes';
import { createThemedStyles } from '@/components/common/createThemedStyles';
import { Logo } from '@/components/common/Logo';
import type { Recipe } from '@/utils/recipes/recipe';
import { getRecipeSwatches } from '@/utils/recipes/summarizeRecipe';

type RecipeStripesProps = { recipe: Recipe; isWide?: boolean };

/** Stands in for a photo: the colors of the recipe, or the logo if it has none. */
export function RecipeStripes({ recipe, isWide }: RecipeStripesProps): ReactNode {
  const styles = useStyles();
  const swatches = getRecipeSwatches(recipe);

  if (swatches.length > 0) return <ColorStripes swatches={swatches} slant={isWide ? 20 : 44} />;
  return (
    <View style={styles.placeholder}>
      <Logo size={isWide ? 72 : 36} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
}));
