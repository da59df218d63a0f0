import type { Recipe } from './recipe';

const MAX_STRIPE_COUNT = 6;

/** Returns "Citadel, Vallejo". */
export function formatRecipeBrands({ layers }: Recipe): string {
  return [...new Set(layers.map(({ input }) => input.paintSnapshot.brand))].join(', ');
}

/** Returns the first distinct swatches, in layer order. */
export function getRecipeSwatches({ layers }: Recipe): string[] {
  const swatches = layers.flatMap(({ colors }) => colors.map(({ swatch }) => swatch));
  return [...new Set(swatches)].slice(0, MAX_STRIPE_COUNT);
}
