import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { RADII } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import type { Recipe } from '@/utils/recipes/recipe';

import { PhotoPager } from './PhotoPager';
import { RecipePhoto } from './RecipePhoto';
import { RecipeStripes } from './RecipeStripes';

type RecipeHeroProps = { recipe: Recipe };

export function RecipeHero({ recipe }: RecipeHeroProps): ReactNode {
  const navigation = useAppNavigation();
  const [photoIndex, setPhotoIndex] = useState(0);
  const { id: recipeId, photos } = recipe;

  if (photos.length === 0) {
    return (
      <View style={[styles.hero, styles.stripes]}>
        <RecipeStripes recipe={recipe} isWide />
      </View>
    );
  }
  return (
    <View style={[styles.hero, styles.photos]}>
      <PhotoPager
        photos={photos}
        photoIndex={photoIndex}
        onChangeIndex={setPhotoIndex}
        renderPhoto={({ fileName }, index) => (
          <Touchable
            aria-label={`View photo ${index + 1} full screen`}
            onPress={() => navigation.navigate('PhotoViewer', { recipeId, photoIndex: index })}
            style={styles.photo}
          >
            <RecipePhoto fileName={fileName} label={`Photo ${index + 1}`} size="cover" />
          </Touchable>
        )}
      />
      {photos.length > 1 && (
        <View style={styles.counter}>
          <Badge label={`${photoIndex + 1} of ${photos.length}`} color="onSurface" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', borderRadius: RADII.sheet },
  stripes: { aspectRatio: 2.4 },
  photos: { aspectRatio: 1.6 },
  photo: { flex: 1 },
  counter: { position: 'absolute', right: 12, bottom: 12, pointerEvents: 'none' },
});
