import * as v from 'valibot';

import builtInPaintsJson from './builtInPaints.json';
import { builtInPaintSchema, type BuiltInPaint } from './paint';

export const BUILT_IN_PAINTS: readonly BuiltInPaint[] = v.parse(
  v.array(builtInPaintSchema),
  builtInPaintsJson,
);

export function findBuiltInPaint(paintId: string): BuiltInPaint | undefined {
  return BUILT_IN_PAINTS.find(({ id }) => id === paintId);
}
