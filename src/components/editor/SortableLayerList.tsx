import { createContext, use, type ReactNode } from 'react';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import { useHapticTick } from '@/components/common/useHapticTick';
import { moveLayer } from '@/utils/recipes/editDraft';

import { LayerItem } from './LayerItem';
import type { DraftProps } from './useRecipeDraft';
import { LAYER_GAP, type EditorScrollViewRef } from './useScrollToLayer';

type LayerListState = DraftProps & {
  openLayerId: string | undefined;
  canDrag: boolean;
  onOpenLayer: (layerId: string | undefined) => void;
};

// Sortable passes new data to its items one commit late, which makes a controlled text input undo
// and redo each keystroke. It therefore sorts only ids, and the items read this context.
const LayerListContext = createContext<LayerListState | undefined>(undefined);

function SortableLayer({ layerId }: { layerId: string }): ReactNode {
  const state = use(LayerListContext);
  const layer = state?.draft.layers.find(({ id }) => id === layerId);
  if (!state || !layer) return null;

  const { draft, openLayerId, ...itemProps } = state;
  return (
    <LayerItem
      layer={layer}
      index={draft.layers.indexOf(layer)}
      layerCount={draft.layers.length}
      isOpen={layerId === openLayerId}
      {...itemProps}
    />
  );
}

function renderLayer({ item }: { item: string }): ReactNode {
  return <SortableLayer layerId={item} />;
}

type SortableLayerListProps = LayerListState & { scrollViewRef: EditorScrollViewRef };

export function SortableLayerList({ scrollViewRef, ...state }: SortableLayerListProps): ReactNode {
  const { draft, editDraft, canDrag } = state;
  const playTick = useHapticTick();

  function dropLayer({ fromIndex, toIndex }: SortableGridDragEndParams<string>): void {
    if (fromIndex !== toIndex) editDraft((current) => moveLayer(current, fromIndex, toIndex));
  }

  return (
    <LayerListContext value={state}>
      <Sortable.Grid
        data={draft.layers.map(({ id }) => id)}
        renderItem={renderLayer}
        rowGap={LAYER_GAP}
        customHandle
        sortEnabled={canDrag}
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        activeItemScale={1.03}
        inactiveItemOpacity={1}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
        scrollableRef={scrollViewRef}
        onOrderChange={playTick}
        onDragEnd={dropLayer}
      />
    </LayerListContext>
  );
}
