import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useAppSelector } from '@/components/common/storeHooks';
import type { RootScreenProps } from '@/components/navigation/routes';
import { selectRecipe } from '@/utils/store/journalSlice';

import { PhotoPager } from './PhotoPager';
import { PinchZoom } from './PinchZoom';
import { RecipePhoto } from './RecipePhoto';

export function PhotoViewerScreen({ route }: RootScreenProps<'PhotoViewer'>): ReactNode {
  const recipe = useAppSelector((state) => selectRecipe(state, route.params.recipeId));
  const [photoIndex, setPhotoIndex] = useState(route.params.photoIndex);
  const photos = recipe?.photos ?? [];

  return (
    <Screen isFullWidth>
      <ScreenHeader title={`Photo ${photoIndex + 1} of ${photos.length}`} exit="close" />
      <PhotoPager
        photos={photos}
        photoIndex={photoIndex}
        onChangeIndex={setPhotoIndex}
        renderPhoto={({ fileName }, index) => (
          <PinchZoom>
            <RecipePhoto fileName={fileName} label={`Photo ${index + 1}`} size="full" />
          </PinchZoom>
        )}
      />
    </Screen>
  );
}
