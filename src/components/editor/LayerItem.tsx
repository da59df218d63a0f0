import { memo, useCallback, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { createThemedStyles } from '@/components/common/createThemedStyles';
import { DeleteButton } from '@/components/common/DeleteButton';
import { IconButton } from '@/components/common/IconButton';
import {
  insertLayer,
  moveLayer,
  removeLayer,
  updateLayer,
  type LayerUpdate,
} from '@/utils/recipes/editDraft';
import { formatLayerTitle } from '@/utils/recipes/formatLayer';
import { MAX_LAYER_COUNT } from '@/utils/recipes/recipe';
import type { DraftLayer } from '@/utils/recipes/recipeDraft';
import { createId } from '@/utils/text/id';

import { LayerFields } from './LayerFields';
import { LayerHeader } from './LayerHeader';
import type { DraftProps } from './useRecipeDraft';

type LayerItemProps = Pick<DraftProps, 'editDraft'> & {
  layer: DraftLayer;
  index: number;
  layerCount: number;
  isOpen: boolean;
  canDrag: boolean;
  onOpenLayer: (layerId: string | undefined) => void;
};

export const LayerItem = memo(function LayerItem({
  layer,
  index,
  layerCount,
  isOpen,
  canDrag,
  onOpenLayer,
  editDraft,
}: LayerItemProps): ReactNode {
  const styles = useStyles();
  const editLayer = useCallback(
    (update: LayerUpdate) => editDraft((draft) => updateLayer(draft, layer.id, update)),
    [editDraft, layer.id],
  );

  function shiftLayer(indexOffset: number): void {
    const toIndex = index + indexOffset;
    if (toIndex < 0 || toIndex >= layerCount) return;
    editDraft((draft) => moveLayer(draft, index, toIndex));
    AccessibilityInfo.announceForAccessibility(`Now layer ${toIndex + 1} of ${layerCount}`);
  }

  function duplicateLayer(): void {
    const copy = { ...layer, id: createId() };
    editDraft((draft) => insertLayer(draft, copy, index + 1));
    onOpenLayer(copy.id);
  }

  function deleteLayer(): void {
    editDraft((draft) => removeLayer(draft, layer.id));
    onOpenLayer(undefined);
  }

  return (
    <View>
      <LayerHeader
        layer={layer}
        layerNumber={index + 1}
        isOpen={isOpen}
        canDrag={canDrag}
        onToggle={() => onOpenLayer(isOpen ? undefined : layer.id)}
        onMove={shiftLayer}
      />
      {isOpen && (
        <View style={styles.body}>
          <LayerFields layer={layer} onChange={editLayer} />
          <View style={styles.toolbar}>
            <DeleteButton
              label="Delete layer"
              title={`Delete layer ${index + 1}?`}
              message={`${formatLayerTitle(layer)} is removed from this recipe.`}
              onDelete={deleteLayer}
            />
            <IconButton
              icon="content-copy"
              label="Duplicate layer"
              isDisabled={layerCount >= MAX_LAYER_COUNT}
              onPress={duplicateLayer}
            />
            <IconButton
              icon="arrow-up"
              label="Move up"
              isDisabled={index === 0}
              onPress={() => shiftLayer(-1)}
            />
            <IconButton
              icon="arrow-down"
              label="Move down"
              isDisabled={index === layerCount - 1}
              onPress={() => shiftLayer(1)}
            />
            <View style={styles.done}>
              <Button variant="secondary" label="Done" onPress={() => onOpenLayer(undefined)} />
            </View>
          </View>
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  body: {
    gap: 12,
    marginBottom: 4,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  done: { minWidth: 88, marginLeft: 'auto' },
}));
