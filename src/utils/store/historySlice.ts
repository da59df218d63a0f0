import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { idSchema } from '@/utils/text/id';
import { integerSchema } from '@/utils/text/valueSchemas';

const MAX_RECENT_PAINT_COUNT = 3;

export const historySchema = z.object({
  recentPaintIds: z.array(idSchema),
  lastBackupAt: integerSchema.nonnegative().optional(),
});

const initialState: z.infer<typeof historySchema> = { recentPaintIds: [] };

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
