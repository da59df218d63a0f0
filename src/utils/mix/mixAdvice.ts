import type { MixResult } from './calculateMix';
import type { Chemistry, MixInput, Thinner } from './mixInput';
import { PSI_RANGE } from './ranges';
import { formatTemperature, type TemperatureUnit } from './temperature';

const MAX_ADVISED_HUMIDITY_PCT = 75;
const MIN_ADVISED_TEMP_C = 15;

const COMPATIBILITY_WARNINGS: Record<Chemistry, Partial<Record<Thinner, string>>> = {
  acrylic: {
    ipa: 'IPA can curdle water-based acrylics. Test a drop outside the airbrush first.',
    lacquer: "Lacquer thinner doesn't mix with water-based acrylics. Use brand thinner or water.",
  },
  alcoholAcrylic: {
    lacquer: "Lacquer thinner works with this paint, but it's a stronger solvent. Ventilate well.",
  },
  lacquer: {
    water: "Water doesn't mix with lacquer paint. Use lacquer thinner.",
    ipa: "IPA doesn't mix with lacquer paint. Use lacquer thinner.",
  },
  enamel: {
    water: "Water doesn't mix with enamel paint. Use the brand's enamel thinner.",
    ipa: "IPA doesn't mix with enamel paint. Use the brand's enamel thinner.",
  },
};

export function getCompatibilityWarning(input: MixInput): string | undefined {
  return COMPATIBILITY_WARNINGS[input.paintSnapshot.chemistry][input.thinner];
}

export function getTemperatureWarning(tempC: number, unit: TemperatureUnit): string | undefined {
  if (tempC >= MIN_ADVISED_TEMP_C) return undefined;
  const minTemperature = formatTemperature(MIN_ADVISED_TEMP_C, unit);
  return `Avoid spraying below ${minTemperature}. Cold paint dries slowly and unevenly.`;
}

export function getHumidityWarning(humidityPct: number): string | undefined {
  if (humidityPct <= MAX_ADVISED_HUMIDITY_PCT) return undefined;
  return `Avoid spraying above ${MAX_ADVISED_HUMIDITY_PCT}% humidity. The finish can turn cloudy.`;
}

export function needsNoThinner(input: MixInput, result: MixResult): boolean {
  return input.thinnerOverride === undefined && result.thinnerDrops === 0;
}

export function getThinPaintAdvice(input: MixInput, result: MixResult): string | undefined {
  const isThin = result.meterLevel === 'thin' || result.meterLevel === 'water';
  if (!isThin || !needsNoThinner(input, result)) return undefined;

  const remedy = input.psi > PSI_RANGE.min ? 'Try a lower pressure.' : 'Spray very light coats.';
  return `This paint is already thin for this setup. ${remedy}`;
}
