import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useItemContext } from 'react-native-sortables';

import { createThemedStyles } from '@/components/common/createThemedStyles';
import { DropRatio } from '@/components/common/DropRatio';
import { Icon } from '@/components/common/Icon';
import { Swatch } from '@/components/common/Swatch';
import { Text } from '@/components/common/Text';
import { RADII, TOUCH_TARGET } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';
import { calculateMix } from '@/utils/mix/calculateMix';
import { formatDrops } from '@/utils/mix/formatMix';
import { findInvalidField } from '@/utils/mix/mixFormValue';
import { formatLayerTitle, STAGE_LABELS } from '@/utils/recipes/formatLayer';
import type { DraftLayer } from '@/utils/recipes/recipeDraft';

export const LAYER_HEADER_HEIGHT = 58;
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

type LayerHeaderProps = {
  layer: DraftLayer;
  layerNumber: number;
  isOpen: boolean;
  canDrag: boolean;
  onToggle: () => void;
  onMove: (indexOffset: number) => void;
};

export function LayerHeader({
  layer,
  layerNumber,
  isOpen,
  canDrag,
  onToggle,
  onMove,
}: LayerHeaderProps): ReactNode {
  const styles = useStyles();
  const stage = STAGE_LABELS[layer.stage];
  const title = formatLayerTitle(layer);
  const invalidField = findInvalidField(layer);
  const drops = calculateMix(layer.input);
  const status = invalidField ? `check the ${invalidField}` : formatDrops(drops);
  const { activationAnimationProgress } = useItemContext();
  const dragStyle = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.value }));

  return (
    <View style={[styles.header, isOpen && styles.openHeader]}>
      <Animated.View style={[styles.dragHighlight, dragStyle]} />
      <Sortable.Handle>
        <View testID={`layer-handle-${layerNumber}`} style={styles.handle}>
          <Icon name="drag-vertical" color={canDrag ? 'onSurfaceVariant' : 'outline'} />
        </View>
      </Sortable.Handle>
      <Touchable
        aria-label={`Layer ${layerNumber}, ${stage}, ${title}, ${status}`}
        aria-expanded={isOpen}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        onPress={onToggle}
        style={styles.toggle}
      >
        <Swatch colors={layer.colors} size={28} />
        <View style={styles.text}>
          <Text variant="label" color="onSurfaceVariant" numberOfLines={1}>
            {`${layerNumber} · ${stage}`}
          </Text>
          <Text weight="medium" numberOfLines={1}>
            {title}
          </Text>
        </View>
        {invalidField ? (
          <Icon name="alert-circle-outline" color="error" />
        ) : (
          <DropRatio drops={drops} variant="body" />
        )}
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="onSurfaceVariant" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  dragHighlight: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.onSurfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  openHeader: { backgroundColor: colors.surfaceVariant },
  handle: {
    width: TOUCH_TARGET,
    height: LAYER_HEADER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  toggle: {
    flex: 1,
    minHeight: LAYER_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: 8,
  },
  text: { flex: 1 },
}));
