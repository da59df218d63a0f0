import * as v from 'valibot';

import { idSchema } from '@/utils/text/id';
import { createNameSchema } from '@/utils/text/valueSchemas';

import {
  CORRECTION_FACTOR_RANGE,
  createIntegerSchema,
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

export const nozzleSizeSchema = v.picklist(NOZZLE_SIZES);

export const paintSnapshotSchema = v.object({
  brand: createNameSchema(MAX_PAINT_NAME_LENGTH),
  line: createNameSchema(MAX_PAINT_NAME_LENGTH),
  viscosity: createRangeSchema(VISCOSITY_RANGE),
  chemistry: v.picklist(CHEMISTRIES),
  correctionFactor: v.optional(createRangeSchema(CORRECTION_FACTOR_RANGE)),
});

export const mixInputSchema = v.object({
  paintId: idSchema,
  paintSnapshot: paintSnapshotSchema,
  nozzleMm: nozzleSizeSchema,
  psi: createIntegerSchema(PSI_RANGE),
  thinner: v.picklist(THINNERS),
  envOn: v.boolean(),
  tempC: createRangeSchema(TEMP_C_RANGE),
  humidityPct: createIntegerSchema(HUMIDITY_PCT_RANGE),
  totalDrops: createIntegerSchema(TOTAL_DROPS_RANGE),
  /** An absolute drop count that replaces the calculated thinner drops. */
  thinnerOverride: v.optional(createIntegerSchema(THINNER_DROPS_RANGE)),
  /** Added on top of the mix. The formula ignores it. */
  flowImproverDrops: v.optional(createIntegerSchema(FLOW_IMPROVER_DROPS_RANGE)),
});

export type PaintSnapshot = v.InferOutput<typeof paintSnapshotSchema>;
export type MixInput = v.InferOutput<typeof mixInputSchema>;

/** The inputs of the formula. */
export type MixSetup = Omit<MixInput, 'thinnerOverride' | 'flowImproverDrops'>;
export type PaintSelection = Pick<MixInput, 'paintId' | 'paintSnapshot'>;
