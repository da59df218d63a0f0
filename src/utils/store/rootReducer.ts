import { combineReducers } from '@reduxjs/toolkit';

import { calculatorSlice } from './calculatorSlice';
import { historySlice } from './historySlice';
import { journalSlice } from './journalSlice';
import { noticeSlice } from './noticeSlice';
import { paintsSlice } from './paintsSlice';
import { settingsSlice } from './settingsSlice';

export const rootReducer = combineReducers({
  calculator: calculatorSlice.reducer,
  history: historySlice.reducer,
  journal: journalSlice.reducer,
  notice: noticeSlice.reducer,
  paints: paintsSlice.reducer,
  settings: settingsSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
