import { splitDrops } from '@/utils/mix/splitDrops';

import type { LayerColor } from './recipe';

export type ColorDrops = LayerColor & { dropCount: number };

export function getColorDrops(colors: readonly LayerColor[], paintDrops: number): ColorDrops[] {
  const parts = colors.map((color) => color.parts);
  const dropCounts = splitDrops(paintDrops, parts);
  return colors.map((color, index) => ({ ...color, dropCount: dropCounts[index] ?? 0 }));
}

export function formatMissingColorWarning(colorName: string, unitName: string): string {
  return `This mix needs more ${unitName}: ${colorName} would get none.`;
}

/** Returns a message if a color receives no drop. */
export function getMissingDropsWarning(colorDrops: readonly ColorDrops[]): string | undefined {
  const missingColor = colorDrops.find(({ dropCount }) => dropCount === 0);
  return missingColor && formatMissingColorWarning(missingColor.name, 'drops');
}
