import * as v from 'valibot';

export type Range = { readonly min: number; readonly max: number };

export const VISCOSITY_RANGE: Range = { min: 0.5, max: 3 };
export const PSI_RANGE: Range = { min: 10, max: 40 };
export const TEMP_C_RANGE: Range = { min: 5, max: 40 };
export const HUMIDITY_PCT_RANGE: Range = { min: 10, max: 95 };
export const TOTAL_DROPS_RANGE: Range = { min: 4, max: 60 };
export const THINNER_DROPS_RANGE: Range = { min: 0, max: 99 };
export const FLOW_IMPROVER_DROPS_RANGE: Range = { min: 0, max: 5 };
export const RATIO_RANGE: Range = { min: 0, max: 4 };
/** Contains every factor that maps a valid setup to a ratio within `RATIO_RANGE`. */
export const CORRECTION_FACTOR_RANGE: Range = { min: 0.1, max: 25 };

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

export function createRangeSchema({ min, max }: Range): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function createIntegerSchema({ min, max }: Range): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}
