import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '@/components/common/storeHooks';
import type { MixFormUpdate } from '@/utils/mix/mixFormValue';
import { selectMixForm } from '@/utils/store/calculatorSlice';
import { editMix } from '@/utils/store/calculatorThunks';

import type { MixFormProps } from './MixFormProps';

export function useCalculatorForm(): MixFormProps {
  const dispatch = useAppDispatch();
  const value = useAppSelector(selectMixForm);
  const onChange = useCallback((update: MixFormUpdate) => dispatch(editMix(update)), [dispatch]);
  return { value, onChange };
}
