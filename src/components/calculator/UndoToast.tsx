import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '@/components/common/storeHooks';
import { Toast } from '@/components/common/Toast';
import { mixEdited, undoDismissed } from '@/utils/store/calculatorSlice';

export function UndoToast(): ReactNode {
  const dispatch = useAppDispatch();
  const undo = useAppSelector((state) => state.calculator.undo);
  if (!undo) return null;

  return (
    <Toast
      message={undo.message}
      action={{ label: 'Undo', onPress: () => dispatch(mixEdited(undo.previousForm)) }}
      onDismiss={() => dispatch(undoDismissed())}
    />
  );
}
