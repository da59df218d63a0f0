import type { MixInput } from '@/utils/mix/mixInput';

import { findBuiltInPaint } from './paintCatalog';
import { createPaintSelection } from './tuning';

const DEFAULT_PAINT_ID = 'citadel-base';

/** Returns the mix of a first launch. */
export function createDefaultMixInput(totalDrops: number): MixInput {
  const paint = findBuiltInPaint(DEFAULT_PAINT_ID);
  if (!paint) throw new Error(`builtInPaints.json has no paint with id "${DEFAULT_PAINT_ID}"`);

  return {
    ...createPaintSelection(paint, []),
    nozzleMm: 0.3,
    psi: 20,
    thinner: 'brand',
    envOn: false,
    tempC: 21,
    humidityPct: 50,
    totalDrops,
  };
}
