import type { MixFormUpdate } from '@/utils/mix/mixFormValue';

import type { AppThunk } from './AppThunk';
import { mixEdited, selectMixForm } from './calculatorSlice';

export function editMix(update: MixFormUpdate): AppThunk {
  return (dispatch, getState) => {
    const form = selectMixForm(getState());
    const nextForm = update(form);
    if (nextForm !== form) dispatch(mixEdited(nextForm));
  };
}
