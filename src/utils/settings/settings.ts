import { z } from 'zod/v3';

import { nozzleSizeSchema } from '@/utils/mix/mixInput';
import { PRESSURE_UNITS } from '@/utils/mix/pressure';
import { createRangeSchema, TOTAL_DROPS_RANGE } from '@/utils/mix/ranges';
import { TEMPERATURE_UNITS } from '@/utils/mix/temperature';
import { integerSchema } from '@/utils/text/valueSchemas';

export const PAGE_SIZES = ['A4', 'Letter'] as const;

export const settingsSchema = z.object({
  theme: z.enum(['system', 'dark', 'light']),
  tempUnit: z.enum(TEMPERATURE_UNITS),
  pressureUnit: z.enum(PRESSURE_UNITS),
  pageSize: z.enum(PAGE_SIZES),
  haptics: z.boolean(),
  defaultDrops: createRangeSchema(TOTAL_DROPS_RANGE).int(),
  nozzleSizes: z.array(nozzleSizeSchema).min(1),
  journalSort: z.enum(['date', 'name']),
  /** 0 until the first change. A restore keeps the newer settings. */
  updatedAt: integerSchema.nonnegative(),
});

export type Settings = z.infer<typeof settingsSchema>;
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
