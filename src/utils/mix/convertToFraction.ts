import { Fraction } from 'fraction.js';

const DECIMAL_SCALE = 1e14;
const TOLERANCE = 1e-13;

/**
 * Returns the rational number that `value` approximates: 3/20 for 0.15, and 190/9 for 70 °F stored
 * as 21.11111111111111 °C. The magnitude of `value` must be below 100.
 */
export function convertToFraction(value: number): Fraction {
  return new Fraction(Math.round(value * DECIMAL_SCALE), DECIMAL_SCALE).simplify(TOLERANCE);
}
