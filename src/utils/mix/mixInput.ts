import { z } from 'zod/v3';

import { idSchema } from '@/utils/text/id';
import { createTextSchema } from '@/utils/text/valueSchemas';

import {
  CORRECTION_FACTOR_RANGE,
  createRangeSchema,
  FLOW_IMPROVER_DROPS_RANGE,
  HUMIDITY_PCT_RANGE,
  PSI_RANGE,
  TEMP_C_RANGE,
  THINNER_DROPS_RANGE,
  TOTAL_DROPS_RANGE,
  VISCOSITY_RANGE,
} from './ranges';

export const NOZZLE_SIZES = [0.15, 0.18, 0.2, 0.25, 0.28, 0.3, 0.35, 0.4, 0.45, 0.5] as const;
export const THINNERS = ['brand', 'water', 'ipa', 'lacquer'] as const;
export const CHEMISTRIES = ['acrylic', 'alcoholAcrylic', 'lacquer', 'enamel'] as const;
export const MAX_PAINT_NAME_LENGTH = 40;

export type NozzleSize = (typeof NOZZLE_SIZES)[number];
export type Thinner = (typeof THINNERS)[number];
export type Chemistry = (typeof CHEMISTRIES)[number];

export const nozzleSizeSchema = z.custom<NozzleSize>((value) => NOZZLE_SIZES.includes(value));

export const paintSnapshotSchema = z.object({
  brand: createTextSchema(MAX_PAINT_NAME_LENGTH).min(1),
  line: createTextSchema(MAX_PAINT_NAME_LENGTH).min(1),
  viscosity: createRangeSchema(VISCOSITY_RANGE),
  chemistry: z.enum(CHEMISTRIES),
  correctionFactor: createRangeSchema(CORRECTION_FACTOR_RANGE).optional(),
});

export const mixInputSchema = z.object({
  paintId: idSchema,
  paintSnapshot: paintSnapshotSchema,
  nozzleMm: nozzleSizeSchema,
  psi: createRangeSchema(PSI_RANGE).int(),
  thinner: z.enum(THINNERS),
  envOn: z.boolean(),
  tempC: createRangeSchema(TEMP_C_RANGE),
  humidityPct: createRangeSchema(HUMIDITY_PCT_RANGE).int(),
  totalDrops: createRangeSchema(TOTAL_DROPS_RANGE).int(),
  /** An absolute drop count that replaces the calculated thinner drops. */
  thinnerOverride: createRangeSchema(THINNER_DROPS_RANGE).int().optional(),
  /** Added on top of the mix. The formula ignores it. */
  flowImproverDrops: createRangeSchema(FLOW_IMPROVER_DROPS_RANGE).int().optional(),
});

export type PaintSnapshot = z.infer<typeof paintSnapshotSchema>;
export type MixInput = z.infer<typeof mixInputSchema>;

/** The inputs of the formula. */
export type MixSetup = Omit<MixInput, 'thinnerOverride' | 'flowImproverDrops'>;
export type PaintSelection = Pick<MixInput, 'paintId' | 'paintSnapshot'>;
