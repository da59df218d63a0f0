import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/common/createThemedStyles';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useServices } from '@/components/common/useServices';

type RecipePhotoProps = {
  fileName: string;
  label: string;
  /** A thumbnail is decoded at its view size, which would blur a cover. `full` is not cropped. */
  size: 'thumbnail' | 'cover' | 'full';
};

/** Fills its parent with the photo, or with a placeholder if the file is missing. */
export function RecipePhoto({ fileName, label, size }: RecipePhotoProps): ReactNode {
  const styles = useStyles();
  const { photoStore } = useServices();
  // A file name, not a flag, because the journal list recycles this component.
  const [missingFileName, setMissingFileName] = useState<string>();

  if (fileName === missingFileName) {
    return (
      <View accessible role="img" aria-label="Missing photo" style={styles.placeholder}>
        <Icon name="image-off-outline" color="onSurfaceVariant" />
        <Text variant="label" color="onSurfaceVariant" maxFontScale={1.3}>
          Missing
        </Text>
      </View>
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={photoStore.getUri(fileName)}
      recyclingKey={fileName}
      cachePolicy="memory"
      contentFit={size === 'full' ? 'contain' : 'cover'}
      allowDownscaling={size !== 'full'}
      enforceEarlyResizing={size === 'thumbnail'}
      onError={() => setMissingFileName(fileName)}
      style={styles.image}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: { flex: 1 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.surfaceVariant,
  },
}));
