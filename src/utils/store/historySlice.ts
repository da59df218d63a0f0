import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { idSchema } from '@/utils/text/id';
import { wholeNumberSchema } from '@/utils/text/valueSchemas';

const MAX_RECENT_PAINT_COUNT = 3;

export const historySchema = v.object({
  recentPaintIds: v.array(idSchema),
  lastBackupAt: v.optional(wholeNumberSchema),
});

const initialState: v.InferOutput<typeof historySchema> = { recentPaintIds: [] };

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    paintUsed(history, { payload: paintId }: PayloadAction<string>) {
      const otherIds = history.recentPaintIds.filter((id) => id !== paintId);
      history.recentPaintIds = [paintId, ...otherIds].slice(0, MAX_RECENT_PAINT_COUNT);
    },
    backupCreated(history, { payload: timestamp }: PayloadAction<number>) {
      history.lastBackupAt = timestamp;
    },
  },
});

export const { paintUsed, backupCreated } = historySlice.actions;
