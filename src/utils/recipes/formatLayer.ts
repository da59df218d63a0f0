import { formatPaintName } from '@/utils/mix/formatMix';

import type { Layer, LayerColor, Stage } from './recipe';

export const STAGE_LABELS: Record<Stage, string> = {
  primer: 'Primer',
  base: 'Base',
  highlight: 'Highlight',
  varnish: 'Varnish',
  other: 'Other',
};

/** Returns "Deep blue" for one color and "Sky blue + White, 2:1" for several. */
function formatColors(colors: readonly LayerColor[]): string {
  const names = colors.map(({ name }) => name).join(' + ');
  return colors.length > 1 ? `${names}, ${colors.map(({ parts }) => parts).join(':')}` : names;
}

/** Returns the label of the layer, else its colors, else its paint. */
export function formatLayerTitle(layer: Pick<Layer, 'label' | 'colors' | 'input'>): string {
  return layer.label || formatColors(layer.colors) || formatPaintName(layer.input.paintSnapshot);
}

/** False if there is no color, or if the title of the layer already names the only one. */
export function needsColorList({ label, colors }: Layer): boolean {
  return colors.length > (label === '' ? 1 : 0);
}
