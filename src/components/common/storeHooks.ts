import type { Store } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { Settings } from '@/utils/settings/settings';
import type { AppDispatch } from '@/utils/store/AppThunk';
import type { RootState } from '@/utils/store/rootReducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<Store<RootState>>();

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useAppSelector((state) => state.settings[key]);
}
