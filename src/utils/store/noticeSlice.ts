import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const STORAGE_FULL_NOTICE = 'Storage full. Free up some space and try again.';

type NoticeState = { message?: string };

const initialState: NoticeState = {};

/** A short message that appears over whichever screen is open. */
export const noticeSlice = createSlice({
  name: 'notice',
  initialState,
  reducers: {
    noticeShown: (_notice, { payload: message }: PayloadAction<string>) => ({ message }),
    noticeDismissed: () => initialState,
  },
});

export const { noticeShown, noticeDismissed } = noticeSlice.actions;
