import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Sheet } from '@/components/common/Sheet';
import { useAppDispatch, useAppSelector } from '@/components/common/storeHooks';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import type { PaintSelection } from '@/utils/mix/mixInput';
import type { Paint } from '@/utils/paints/paint';
import { createPaintFormValues, type PaintFormValues } from '@/utils/paints/paintForm';
import { createPaintSelection } from '@/utils/paints/tuning';
import { paintUsed } from '@/utils/store/historySlice';
import { selectPaint, selectPaintSelection, selectTunings } from '@/utils/store/paintsSlice';
import { createId } from '@/utils/text/id';

import { PaintDetails } from './PaintDetails';
import { PaintList } from './PaintList';

type PaintPickerProps = {
  selectedPaintId: string;
  onSelect: (selection: PaintSelection) => void;
  onClose: () => void;
};

export function PaintPicker({ selectedPaintId, onSelect, onClose }: PaintPickerProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const [detailPaintId, setDetailPaintId] = useState<string>();
  const [newPaintId] = useState(createId);
  const tunings = useAppSelector(selectTunings);
  const newPaint = useAppSelector((state) => selectPaint(state, newPaintId));
  const detailPaint = useAppSelector((state) =>
    detailPaintId === undefined ? undefined : selectPaint(state, detailPaintId),
  );

  function choosePaint(paint: Paint): void {
    dispatch(paintUsed(paint.id));
    onSelect(createPaintSelection(paint, tunings));
    onClose();
  }

  function createPaint(initialValues: PaintFormValues): void {
    navigation.navigate('PaintEditor', { paintId: newPaintId, initialValues });
  }

  function editPaint(paint: Paint): void {
    const initialValues = createPaintFormValues(paint);
    navigation.navigate('PaintEditor', { paintId: paint.id, initialValues });
  }

  // The editor saves a new paint under newPaintId, which selects it here.
  const chooseNewPaint = useEffectEvent(choosePaint);
  useEffect(() => {
    if (newPaint) chooseNewPaint(newPaint);
  }, [newPaint]);

  // An edit of the selected paint from within this picker applies to the mix that opened it.
  const currentSelection = useAppSelector(
    (state) => selectPaintSelection(state, selectedPaintId),
    (a, b) => shallowEqual(a?.paintSnapshot, b?.paintSnapshot),
  );
  const [initialSelection] = useState(currentSelection);
  const reselectPaint = useEffectEvent(onSelect);
  useEffect(() => {
    if (!currentSelection || !initialSelection || currentSelection === initialSelection) return;
    reselectPaint(currentSelection);
  }, [currentSelection, initialSelection]);

  return (
    <Sheet
      title={detailPaint ? 'Paint details' : 'Choose a paint'}
      onBack={detailPaint && (() => setDetailPaintId(undefined))}
      onClose={onClose}
    >
      {detailPaint ? (
        <PaintDetails
          paint={detailPaint}
          onChoose={choosePaint}
          onCreate={createPaint}
          onEdit={editPaint}
        />
      ) : (
        <PaintList
          query={query}
          selectedPaintId={selectedPaintId}
          onChangeQuery={setQuery}
          onChoose={choosePaint}
          onCreate={createPaint}
          onShowDetails={(paint) => setDetailPaintId(paint.id)}
        />
      )}
    </Sheet>
  );
}
