import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CustomPaint, Paint } from '@/utils/paints/paint';
import { findBuiltInPaint } from '@/utils/paints/paintCatalog';
import { createPaintSelection, findTuning, type Tuning } from '@/utils/paints/tuning';

import type { LoadStatus } from './LoadStatus';
import { removeRecord, upsertRecord } from './recordList';

type PaintRecords = { customPaints: CustomPaint[]; tunings: Tuning[]; unreadableIds: string[] };
type PaintsState = PaintRecords & { status: LoadStatus };

const initialState: PaintsState = {
  status: 'loading',
  customPaints: [],
  tunings: [],
  unreadableIds: [],
};

function findPaint({ customPaints }: PaintsState, paintId: string): Paint | undefined {
  return findBuiltInPaint(paintId) ?? customPaints.find(({ id }) => id === paintId);
}

export const paintsSlice = createSlice({
  name: 'paints',
  initialState,
  reducers: {
    paintsLoaded: (_paints, { payload }: PayloadAction<PaintRecords>): PaintsState => ({
      ...payload,
      status: 'loaded',
    }),
    paintsLoadFailed(paints) {
      paints.status = 'failed';
    },
    customPaintSaved(paints, { payload: paint }: PayloadAction<CustomPaint>) {
      paints.customPaints = upsertRecord(paints.customPaints, paint);
    },
    customPaintDeleted(paints, { payload: paintId }: PayloadAction<string>) {
      paints.customPaints = removeRecord(paints.customPaints, paintId);
    },
    tuningSaved(paints, { payload: tuning }: PayloadAction<Tuning>) {
      paints.tunings = upsertRecord(paints.tunings, tuning);
    },
    tuningDeleted(paints, { payload: paintId }: PayloadAction<string>) {
      paints.tunings = removeRecord(paints.tunings, paintId);
    },
  },
  selectors: {
    selectCustomPaints: ({ customPaints }) => customPaints,
    selectTunings: ({ tunings }) => tunings,
    selectTuning: ({ tunings }, paint: Paint) => findTuning(paint, tunings),
    selectPaint: findPaint,
    /** The current snapshot of a paint, or `undefined` if it was deleted. */
    selectPaintSelection: createSelector(
      [findPaint, ({ tunings }: PaintsState) => tunings],
      (paint, tunings) => paint && createPaintSelection(paint, tunings),
    ),
    selectHasUnloadedPaints: ({ status, unreadableIds }) =>
      status === 'failed' || unreadableIds.length > 0,
    selectIsPaintDeleted: (paints, paintId: string) =>
      paints.status === 'loaded' &&
      !paints.unreadableIds.includes(paintId) &&
      !findPaint(paints, paintId),
  },
});

export const {
  paintsLoaded,
  paintsLoadFailed,
  customPaintSaved,
  customPaintDeleted,
  tuningSaved,
  tuningDeleted,
} = paintsSlice.actions;
export const {
  selectCustomPaints,
  selectTunings,
  selectTuning,
  selectPaint,
  selectPaintSelection,
  selectHasUnloadedPaints,
  selectIsPaintDeleted,
} = paintsSlice.selectors;
