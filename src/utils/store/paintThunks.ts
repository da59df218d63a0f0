import { changePaint } from '@/utils/mix/editMixInput';
import { createInputUpdate } from '@/utils/mix/mixFormValue';
import type { CustomPaint, Paint } from '@/utils/paints/paint';
import type { ValidPaintForm } from '@/utils/paints/paintForm';
import { tuneMix } from '@/utils/paints/tuneMix';
import { ignoreRejection } from '@/utils/services/ignoreRejection';
import { getRecordTimestamps } from '@/utils/storage/getRecordTimestamps';

import type { AppThunk } from './AppThunk';
import { selectMixInput } from './calculatorSlice';
import { editMix } from './calculatorThunks';
import {
  customPaintDeleted,
  customPaintSaved,
  paintsLoaded,
  paintsLoadFailed,
  selectCustomPaints,
  selectPaintSelection,
  tuningDeleted,
  tuningSaved,
} from './paintsSlice';

export function loadPaints(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repositories }) => {
    try {
      const [customPaints, tunings] = await Promise.all([
        repositories.customPaints.loadAll(),
        repositories.tunings.loadAll(),
      ]);
      dispatch(
        paintsLoaded({
          customPaints: customPaints.records,
          tunings: tunings.records,
          unreadableIds: [...customPaints.unreadableIds, ...tunings.unreadableIds],
        }),
      );
    } catch {
      dispatch(paintsLoadFailed());
    }
  };
}

/** Gives the calculator a new snapshot of the paint with `paintId`, if it is the selected one. */
export function refreshCalculatorPaint(paintId: string): AppThunk {
  return (dispatch, getState) => {
    const selection = selectPaintSelection(getState(), paintId);
    if (!selection || selectMixInput(getState()).paintId !== paintId) return;

    dispatch(editMix(createInputUpdate((input) => changePaint(input, selection))));
  };
}

export function deleteTuning(paintId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repositories }) => {
    await repositories.tunings.remove(paintId);
    dispatch(tuningDeleted(paintId));
    dispatch(refreshCalculatorPaint(paintId));
  };
}

/** Tunes `paint` to the calculator's overridden mix. */
export function saveTuning(paint: Paint): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repositories }) => {
    const { tuning, tunedInput } = tuneMix(selectMixInput(getState()), paint, Date.now());
    await repositories.tunings.save(tuning);
    dispatch(tuningSaved(tuning));
    dispatch(editMix(createInputUpdate(() => tunedInput)));
  };
}

export function saveCustomPaint(paintId: string, form: ValidPaintForm): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repositories }) => {
    const previous = selectCustomPaints(getState()).find(({ id }) => id === paintId);
    const paint: CustomPaint = {
      ...form,
      ...getRecordTimestamps(previous, Date.now()),
      id: paintId,
      isBuiltIn: false,
    };
    await repositories.customPaints.save(paint);
    dispatch(customPaintSaved(paint));
    dispatch(refreshCalculatorPaint(paintId));

    // findTuning already ignores the tuning of another viscosity, so this deletion may fail.
    if (previous && previous.viscosity !== paint.viscosity) {
      await ignoreRejection(dispatch(deleteTuning(paintId)));
    }
  };
}

export function deleteCustomPaint(paintId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repositories }) => {
    await repositories.customPaints.remove(paintId);
    dispatch(customPaintDeleted(paintId));
    await ignoreRejection(dispatch(deleteTuning(paintId)));
  };
}
