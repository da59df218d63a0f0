import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '@/utils/settings/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: {
      prepare: (changes: Partial<Settings>) => ({ payload: { updatedAt: Date.now(), ...changes } }),
      reducer: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
        ...settings,
        ...payload,
      }),
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
