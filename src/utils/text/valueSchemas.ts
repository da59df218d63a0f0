import { z } from 'zod/v3';

import { formatCount } from './formatCount';

export const integerSchema = z.number().int().safe();

/** `maxLength` counts code points, whereas `max` would count an emoji as two characters. */
export function createTextSchema(maxLength: number, baseSchema = z.string()): z.ZodString {
  return baseSchema.regex(
    new RegExp(`^.{0,${maxLength}}$`, 'su'),
    `Use at most ${formatCount(maxLength, 'character')}.`,
  );
}
