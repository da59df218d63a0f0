import * as v from 'valibot';

import { nozzleSizeSchema } from '@/utils/mix/mixInput';
import { PRESSURE_UNITS } from '@/utils/mix/pressure';
import { createIntegerSchema, TOTAL_DROPS_RANGE } from '@/utils/mix/ranges';
import { TEMPERATURE_UNITS } from '@/utils/mix/temperature';
import { wholeNumberSchema } from '@/utils/text/valueSchemas';

export const PAGE_SIZES = ['A4', 'Letter'] as const;

export const settingsSchema = v.object({
  theme: v.picklist(['system', 'dark', 'light']),
  tempUnit: v.picklist(TEMPERATURE_UNITS),
  pressureUnit: v.picklist(PRESSURE_UNITS),
  pageSize: v.picklist(PAGE_SIZES),
  haptics: v.boolean(),
  defaultDrops: createIntegerSchema(TOTAL_DROPS_RANGE),
  nozzleSizes: v.pipe(v.array(nozzleSizeSchema), v.nonEmpty()),
  journalSort: v.picklist(['date', 'name']),
  /** 0 until the first change. A restore keeps the newer settings. */
  updatedAt: wholeNumberSchema,
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type PageSize = Settings['pageSize'];
export type JournalSort = Settings['journalSort'];

export const DEFAULT_SETTINGS: Settings = {
  theme: 'dark',
  tempUnit: 'C',
  pressureUnit: 'psi',
  pageSize: 'A4',
  haptics: true,
  defaultDrops: 20,
  nozzleSizes: [0.15, 0.2, 0.25, 0.3, 0.35, 0.4, 0.5],
  journalSort: 'date',
  updatedAt: 0,
};
