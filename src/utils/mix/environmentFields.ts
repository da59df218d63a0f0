import { parseDecimal } from '@/utils/text/parseDecimal';

import { changeSetup } from './editMixInput';
import type { EnvironmentField, MixFormValue } from './mixFormValue';
import type { MixInput } from './mixInput';
import { HUMIDITY_PCT_RANGE, isInRange, TEMP_C_RANGE } from './ranges';
import { convertFromCelsius, convertToCelsius, type TemperatureUnit } from './temperature';

type EnvironmentChanges = Pick<MixInput, 'tempC'> | Pick<MixInput, 'humidityPct'>;

function parseEnvironmentText(
  field: EnvironmentField,
  text: string,
  unit: TemperatureUnit,
): EnvironmentChanges | undefined {
  const value = parseDecimal(text);
  if (value === undefined) return undefined;

  if (field === 'humidity') {
    const isValid = Number.isInteger(value) && isInRange(value, HUMIDITY_PCT_RANGE);
    return isValid ? { humidityPct: value } : undefined;
  }
  const tempC = convertToCelsius(value, unit);
  return isInRange(tempC, TEMP_C_RANGE) ? { tempC } : undefined;
}

/** Applies valid `text` to the input, and records invalid `text` without changing the input. */
export function enterEnvironmentText(
  { input, invalidText }: MixFormValue,
  field: EnvironmentField,
  text: string,
  unit: TemperatureUnit,
): MixFormValue {
  const changes = parseEnvironmentText(field, text, unit);
  return {
    input: changes ? changeSetup(input, changes) : input,
    invalidText: { ...invalidText, [field]: changes ? undefined : text },
  };
}

export function getEnvironmentError(field: EnvironmentField, unit: TemperatureUnit): string {
  if (field === 'humidity') {
    return `Enter a whole number from ${HUMIDITY_PCT_RANGE.min} to ${HUMIDITY_PCT_RANGE.max}.`;
  }
  const min = convertFromCelsius(TEMP_C_RANGE.min, unit);
  const max = convertFromCelsius(TEMP_C_RANGE.max, unit);
  return `Enter a number from ${min} to ${max}.`;
}
