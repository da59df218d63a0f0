import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '@/utils/settings/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: {
      prepare: (changes: Partial<Settings>) => ({ payload: { ...changes, updatedAt: Date.now() } }),
      reducer: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
        ...settings,
        ...payload,
      }),
    },
    settingsRestored: (_settings, { payload }: PayloadAction<Settings>) => payload,
  },
});

export const { settingsChanged, settingsRestored } = settingsSlice.actions;
