import * as v from 'valibot';

import { formatCount } from './formatCount';

/** A count, a size or a timestamp. */
export const wholeNumberSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** `maxLength` counts code points, so an emoji is one character. */
export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.maxCodePoints(maxLength, `Use at most ${formatCount(maxLength, 'character')}.`),
  );
}

export function createNameSchema(
  maxLength: number,
  emptyMessage?: string,
): v.GenericSchema<string> {
  return v.pipe(createTextSchema(maxLength), v.nonEmpty(emptyMessage));
}
