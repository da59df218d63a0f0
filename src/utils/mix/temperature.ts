export const TEMPERATURE_UNITS = ['C', 'F'] as const;

export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export function convertToCelsius(temperature: number, unit: TemperatureUnit): number {
  return unit === 'C' ? temperature : ((temperature - 32) * 5) / 9;
}

export function convertFromCelsius(tempC: number, unit: TemperatureUnit): number {
  return unit === 'C' ? tempC : (tempC * 9) / 5 + 32;
}

/** Formats `value` with at most one decimal: "21" or "69.8". */
export function formatReading(value: number): string {
  return String(Math.round(value * 10) / 10);
}

/** Returns "21 °C" or "69.8 °F". */
export function formatTemperature(tempC: number, unit: TemperatureUnit): string {
  return `${formatReading(convertFromCelsius(tempC, unit))} °${unit}`;
}
