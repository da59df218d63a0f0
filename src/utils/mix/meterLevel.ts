import { clampToRange, type Range } from './ranges';

export const METER_LEVELS = ['thick', 'milk', 'skimMilk', 'thin', 'water'] as const;

export type MeterLevel = (typeof METER_LEVELS)[number];

/** The outer bounds, 2 and 0.3, only position the marker. */
const MIX_INDEX_RANGES: Record<MeterLevel, Range> = {
  thick: { min: 1.4, max: 2 },
  milk: { min: 1.15, max: 1.4 },
  skimMilk: { min: 0.85, max: 1.15 },
  thin: { min: 0.6, max: 0.85 },
  water: { min: 0.3, max: 0.6 },
};

/** A `mixIndex` on a boundary belongs to the thicker level. */
export function getMeterLevel(mixIndex: number): MeterLevel {
  return METER_LEVELS.find((level) => mixIndex >= MIX_INDEX_RANGES[level].min) ?? 'water';
}

/** Returns the marker position, from 0 (thick) to 1 (water). Each level spans one fifth. */
export function getMeterPosition(mixIndex: number): number {
  const level = getMeterLevel(mixIndex);
  const range = MIX_INDEX_RANGES[level];
  const positionInLevel = (range.max - clampToRange(mixIndex, range)) / (range.max - range.min);
  return (METER_LEVELS.indexOf(level) + positionInLevel) / METER_LEVELS.length;
}
