import type { ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import type { Recipe } from '@/utils/recipes/recipe';

import { usePdfExport } from './usePdfExport';

const CREATING_LABEL = 'Creating PDF';

type RecipeDetailFooterProps = { recipe: Recipe };

export function RecipeDetailFooter({ recipe }: RecipeDetailFooterProps): ReactNode {
  const navigation = useAppNavigation();
  const { status, exportPdf } = usePdfExport(recipe);
  const isCreating = status === 'creating';
  useAnnouncement(isCreating ? CREATING_LABEL : undefined);

  return (
    <ScreenFooter>
      {status === 'failed' && (
        <Banner
          title="Couldn't create PDF"
          message="If it fails again, check that your phone has free space."
          action={{ label: 'Retry', onPress: exportPdf }}
        />
      )}
      <Columns>
        <Button
          label={isCreating ? 'Creating…' : 'Export PDF'}
          accessibleName={isCreating ? CREATING_LABEL : undefined}
          variant="secondary"
          isBusy={isCreating}
          isDisabled={status === 'sharing'}
          onPress={exportPdf}
        />
        <Button
          label="Start mixing"
          onPress={() => navigation.navigate('RecipeGuide', { recipeId: recipe.id })}
        />
      </Columns>
    </ScreenFooter>
  );
}
