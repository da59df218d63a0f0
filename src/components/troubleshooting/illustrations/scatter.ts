import type { Point } from './drawing';

/** Returns a number from 0 to 1. */
export type RandomSource = () => number;

const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** A Park–Miller generator, so that a drawing is the same on every render. */
export function createRandomSource(seed: number): RandomSource {
  let state = seed * MULTIPLIER;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Returns a number from -1 to 1 that is most often near 0, like a droplet across a spray. */
export function sampleBellCurve(getRandom: RandomSource): number {
  return (getRandom() + getRandom() + getRandom()) / 1.5 - 1;
}

export function scatterPoints(
  pointCount: number,
  samplePoint: (getRandom: RandomSource) => Point,
): Point[] {
  const getRandom = createRandomSource(pointCount);
  return Array.from({ length: pointCount }, () => samplePoint(getRandom));
}
