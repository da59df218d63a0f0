import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import type { Recipe } from '@/utils/recipes/recipe';

type RecipeDetailFooterProps = { recipe: Recipe };

export function RecipeDetailFooter({ recipe }: RecipeDetailFooterProps): ReactNode {
  const navigation = useAppNavigation();

  return (
    <ScreenFooter>
      <Button
        label="Start mixing"
        onPress={() => navigation.navigate('RecipeGuide', { recipeId: recipe.id })}
      />
    </ScreenFooter>
  );
}
