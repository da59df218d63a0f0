import { formatCount } from '@/utils/text/formatCount';

import type { MixResult } from './calculateMix';
import { convertToFraction } from './convertToFraction';
import type { MeterLevel } from './meterLevel';
import type { Chemistry, MixInput, PaintSnapshot, Thinner } from './mixInput';
import { formatPressure, type PressureUnit } from './pressure';
import { formatTemperature, type TemperatureUnit } from './temperature';

export const METER_LEVEL_LABELS: Record<MeterLevel, string> = {
  thick: 'Thick',
  milk: 'Milk',
  skimMilk: 'Skim milk',
  thin: 'Thin',
  water: 'Water',
};

export const THINNER_LABELS: Record<Thinner, string> = {
  brand: 'Brand thinner',
  water: 'Water',
  ipa: 'IPA',
  lacquer: 'Lacquer thinner',
};

export const CHEMISTRY_LABELS: Record<Chemistry, string> = {
  acrylic: 'Acrylic',
  alcoholAcrylic: 'Alcohol acrylic',
  lacquer: 'Lacquer',
  enamel: 'Enamel',
};

export type DropCounts = Pick<MixResult, 'paintDrops' | 'thinnerDrops'>;

/** Returns "10 paint : 10 thinner". */
export function formatDrops({ paintDrops, thinnerDrops }: DropCounts): string {
  return `${paintDrops} paint : ${thinnerDrops} thinner`;
}

/** Returns "10 : 10". */
export function formatShortDrops({ paintDrops, thinnerDrops }: DropCounts): string {
  return `${paintDrops} : ${thinnerDrops}`;
}

/** Returns "1 : 1.1", rounded half up. `toFixed` alone rounds 0.15 down. */
export function formatRatio(ratio: number): string {
  return `1 : ${convertToFraction(ratio).round(1).valueOf().toFixed(1)}`;
}

export function formatViscosity(viscosity: number): string {
  return viscosity.toFixed(2);
}

/** Returns "Citadel Base". */
export function formatPaintName({ brand, line }: Pick<PaintSnapshot, 'brand' | 'line'>): string {
  return `${brand} ${line}`;
}

/** Returns "20 psi · 0.3 mm". */
export function formatAirbrushSetup(input: MixInput, pressureUnit: PressureUnit): string {
  return `${formatPressure(input.psi, pressureUnit)} · ${input.nozzleMm} mm`;
}

/** Returns "21 °C · 50% humidity". */
export function formatEnvironment(input: MixInput, temperatureUnit: TemperatureUnit): string {
  return `${formatTemperature(input.tempC, temperatureUnit)} · ${input.humidityPct}% humidity`;
}

/** Returns "10 paint : 10 thinner, Skim milk". */
export function formatResult(result: MixResult): string {
  return `${formatDrops(result)}, ${METER_LEVEL_LABELS[result.meterLevel]}`;
}

/** Returns "+ 2 drops of flow improver", or `undefined` if `input` has none. */
export function formatFlowImprover({ flowImproverDrops }: MixInput): string | undefined {
  return flowImproverDrops
    ? `+ ${formatCount(flowImproverDrops, 'drop')} of flow improver`
    : undefined;
}
