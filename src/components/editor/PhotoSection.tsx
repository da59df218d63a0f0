import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/common/Section';
import { removePhoto } from '@/utils/recipes/editDraft';
import { MAX_PHOTO_COUNT } from '@/utils/recipes/recipe';

import { PhotoErrorBanner } from './PhotoErrorBanner';
import { AddPhotoTile, PendingPhotoTile, PhotoTile } from './PhotoTiles';
import type { PhotoImport } from './usePhotoImport';
import type { DraftProps } from './useRecipeDraft';

export function PhotoSection({
  draft: { photos },
  editDraft,
  pendingCount,
  error,
  addPhotos,
}: DraftProps & PhotoImport): ReactNode {
  return (
    <Section title="Photos" detail={`${photos.length} of ${MAX_PHOTO_COUNT}`}>
      <View style={styles.tiles}>
        {photos.map(({ fileName }, index) => (
          <PhotoTile
            key={fileName}
            fileName={fileName}
            photoNumber={index + 1}
            onRemove={() => editDraft((draft) => removePhoto(draft, fileName))}
          />
        ))}
        {Array.from({ length: pendingCount }, (_, index) => (
          <PendingPhotoTile key={index} />
        ))}
        {pendingCount === 0 && photos.length < MAX_PHOTO_COUNT && (
          <>
            <AddPhotoTile
              icon="camera-outline"
              label="Camera"
              onPress={() => addPhotos('camera')}
            />
            <AddPhotoTile
              icon="image-multiple-outline"
              label="Library"
              onPress={() => addPhotos('library')}
            />
          </>
        )}
      </View>
      {error && <PhotoErrorBanner error={error} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
