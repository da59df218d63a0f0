import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles } from '@/components/common/createThemedStyles';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { RADII, TOUCH_TARGET } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/components/common/useColors';
import { RecipePhoto } from '@/components/journal/RecipePhoto';

const TILE_SIZE = 76;

type PhotoTileProps = { fileName: string; photoNumber: number; onRemove: () => void };

export function PhotoTile({ fileName, photoNumber, onRemove }: PhotoTileProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.tile}>
      <RecipePhoto fileName={fileName} label={`Photo ${photoNumber}`} size="thumbnail" />
      <Touchable
        aria-label={`Remove photo ${photoNumber}`}
        onPress={onRemove}
        style={styles.remove}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} />
        </View>
      </Touchable>
    </View>
  );
}

export function PendingPhotoTile(): ReactNode {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View style={[styles.tile, styles.centered, styles.pending]}>
      <ActivityIndicator accessible aria-label="Adding photo" color={colors.onSurfaceVariant} />
    </View>
  );
}

type AddPhotoTileProps = { icon: IconName; label: string; onPress: () => void };

export function AddPhotoTile({ icon, label, onPress }: AddPhotoTileProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, styles.centered, styles.add]}
    >
      <Icon name={icon} color="onSurfaceVariant" />
      <Text variant="label" color="onSurfaceVariant" maxFontScale={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { width: TILE_SIZE, height: TILE_SIZE, overflow: 'hidden', borderRadius: RADII.control },
  centered: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  pending: { backgroundColor: colors.surface },
  add: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  remove: {
    position: 'absolute',
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: 4,
  },
  removeIcon: { padding: 3, borderRadius: RADII.pill, backgroundColor: colors.background },
}));
