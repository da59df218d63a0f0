import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { Section } from '@/components/common/Section';
import { useAppSelector, useAppStore, useSetting } from '@/components/common/storeHooks';
import { Text } from '@/components/common/Text';
import { changePaint } from '@/utils/mix/editMixInput';
import { findInvalidField } from '@/utils/mix/mixFormValue';
import type { MixInput } from '@/utils/mix/mixInput';
import {
  appendMix,
  canAddLayer,
  getNextLayerInput,
  LAYER_LIMIT_MESSAGE,
} from '@/utils/recipes/editDraft';
import { selectMixForm } from '@/utils/store/calculatorSlice';
import { selectPaintSelection } from '@/utils/store/paintsSlice';
import { createId } from '@/utils/text/id';

import { SortableLayerList } from './SortableLayerList';
import type { DraftProps } from './useRecipeDraft';
import { useScrollToLayer, type EditorScrollViewRef } from './useScrollToLayer';

type LayerSectionProps = DraftProps & {
  scrollViewRef: EditorScrollViewRef;
};

export function LayerSection({ draft, editDraft, scrollViewRef }: LayerSectionProps): ReactNode {
  const store = useAppStore();
  const calculatorForm = useAppSelector(selectMixForm);
  const defaultDrops = useSetting('defaultDrops');
  const [openLayerId, setOpenLayerId] = useState<string>();
  const layerCount = draft.layers.length;
  const openIndex = draft.layers.findIndex(({ id }) => id === openLayerId);
  const recordLayout = useScrollToLayer(scrollViewRef, openIndex);
  // An open layer is taller than the screen, so dragging waits until it is closed.
  const canDrag = layerCount > 1 && openLayerId === undefined;

  function addNextLayer(): void {
    const input = getNextLayerInput(draft, calculatorForm.input, defaultDrops);
    // The paint may have been edited or tuned since the snapshot in `input` was taken.
    const selection = selectPaintSelection(store.getState(), input.paintId);
    addLayer(selection ? changePaint(input, selection) : input);
  }

  function addLayer(input: MixInput): void {
    const layerId = createId();
    editDraft((current) => appendMix(current, input, layerId));
    setOpenLayerId(layerId);
  }

  return (
    <Section
      title="Layers"
      detail={canDrag ? 'Drag to reorder' : undefined}
      onLayout={recordLayout}
    >
      {layerCount === 0 ? (
        <Card>
          <Text weight="medium">No layers yet</Text>
          <Text variant="caption" color="onSurfaceVariant">
            Add one for each coat, in the order you spray them.
          </Text>
        </Card>
      ) : (
        <SortableLayerList
          draft={draft}
          editDraft={editDraft}
          openLayerId={openLayerId}
          canDrag={canDrag}
          onOpenLayer={setOpenLayerId}
          scrollViewRef={scrollViewRef}
        />
      )}
      {canAddLayer(draft) ? (
        <Columns minColumnWidth={160}>
          <Button variant="secondary" icon="plus" label="Add layer" onPress={addNextLayer} />
          <Button
            variant="secondary"
            label="Add current mix"
            isDisabled={findInvalidField(calculatorForm) !== undefined}
            onPress={() => addLayer(calculatorForm.input)}
          />
        </Columns>
      ) : (
        <Banner tone="info" message={LAYER_LIMIT_MESSAGE} />
      )}
    </Section>
  );
}
