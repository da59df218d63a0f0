import { changePaint } from '@/utils/mix/editMixInput';
import type { MixInput } from '@/utils/mix/mixInput';
import { createDefaultMixInput } from '@/utils/paints/createDefaultMixInput';
import { findBuiltInPaint } from '@/utils/paints/paintCatalog';
import { createPaintSelection } from '@/utils/paints/tuning';
import { DEFAULT_SETTINGS } from '@/utils/settings/settings';

/** Returns the default setup with the built-in paint `paintId` and `overrides`. */
export function createSampleInput(paintId: string, overrides: Partial<MixInput> = {}): MixInput {
  const paint = findBuiltInPaint(paintId);
  if (!paint) throw new Error(`No built-in paint has paintId "${paintId}"`);

  const defaultInput = createDefaultMixInput(DEFAULT_SETTINGS.defaultDrops);
  return { ...changePaint(defaultInput, createPaintSelection(paint, [])), ...overrides };
}
