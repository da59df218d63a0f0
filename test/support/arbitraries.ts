import * as fc from 'fast-check';

import { CHEMISTRIES, NOZZLE_SIZES, THINNERS } from '@/utils/mix/mixInput';

/** Any valid input of the formula, with no override and no correction factor. */
export const setupArbitrary = fc.record(
  {
    paintId: fc.constant('test'),
    paintSnapshot: fc.record(
      {
        brand: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 4 }),
        line: fc.string({ minLength: 1, maxLength: 40 }),
        viscosity: fc.integer({ min: 50, max: 300 }).map((hundredths) => hundredths / 100),
        chemistry: fc.constantFrom(...CHEMISTRIES),
      },
      { noNullPrototype: true },
    ),
    nozzleMm: fc.constantFrom(...NOZZLE_SIZES),
    psi: fc.integer({ min: 10, max: 40 }),
    thinner: fc.constantFrom(...THINNERS),
    envOn: fc.boolean(),
    tempC: fc.double({ min: 5, max: 40, noNaN: true }),
    humidityPct: fc.integer({ min: 10, max: 95 }),
    totalDrops: fc.integer({ min: 4, max: 60 }),
  },
  { noNullPrototype: true },
);
