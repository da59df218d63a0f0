import { z } from 'zod/v3';

import { formatCount } from './formatCount';
import { parseDecimal } from './parseDecimal';
import { createTextSchema } from './valueSchemas';

export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength, z.string().trim());
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1, emptyMessage);
}

/** Returns the first message that `schema` has for `value`. */
export function getFieldError(schema: z.ZodType, value: unknown): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}

/** Parses a typed number that lies in `range` and has at most `maxDecimalCount` decimals. */
export function createDecimalTextSchema(
  { min, max }: { min: number; max: number },
  maxDecimalCount: number,
  rangeMessage: string,
): z.ZodType<number, z.ZodTypeDef, string> {
  const numberSchema = z
    .number({ message: rangeMessage })
    .min(min, rangeMessage)
    .max(max, rangeMessage)
    .refine(
      (value) => Number(value.toFixed(maxDecimalCount)) === value,
      `Use at most ${formatCount(maxDecimalCount, 'decimal')}.`,
    );
  return z.string().transform(parseDecimal).pipe(numberSchema);
}
