import * as v from 'valibot';

import { formatCount } from './formatCount';
import { parseDecimal } from './parseDecimal';
import { createNameSchema, createTextSchema } from './valueSchemas';

export function createOptionalFieldSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.trim(), createTextSchema(maxLength));
}

export function createRequiredFieldSchema(
  maxLength: number,
  emptyMessage: string,
): v.GenericSchema<string> {
  return v.pipe(v.string(), v.trim(), createNameSchema(maxLength, emptyMessage));
}

/** Parses a typed number from `min` to `max` that has at most `maxDecimalCount` decimals. */
export function createDecimalFieldSchema(
  { min, max }: { min: number; max: number },
  maxDecimalCount: number,
  rangeMessage: string,
): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.transform(parseDecimal),
    v.number(rangeMessage),
    v.minValue(min, rangeMessage),
    v.maxValue(max, rangeMessage),
    v.check(
      (value) => Number(value.toFixed(maxDecimalCount)) === value,
      `Use at most ${formatCount(maxDecimalCount, 'decimal')}.`,
    ),
  );
}
