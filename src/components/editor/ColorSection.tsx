import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Section';
import { calculateMix } from '@/utils/mix/calculateMix';
import { getColorDrops, getMissingDropsWarning } from '@/utils/recipes/getColorDrops';
import { MAX_COLOR_COUNT, type Layer, type LayerColor } from '@/utils/recipes/recipe';

import { ColorRow } from './ColorRow';
import { ColorSheet } from './ColorSheet';

type ColorSectionProps = { layer: Layer; onChange: (colors: LayerColor[]) => void };

export function ColorSection({ layer: { colors, input }, onChange }: ColorSectionProps): ReactNode {
  // An index of colors.length opens the sheet for a new color.
  const [sheetIndex, setSheetIndex] = useState<number>();
  const colorDrops = getColorDrops(colors, calculateMix(input).paintDrops);
  const warning = getMissingDropsWarning(colorDrops);

  function replaceColor(index: number, ...replacement: LayerColor[]): void {
    onChange([...colors.slice(0, index), ...replacement, ...colors.slice(index + 1)]);
    setSheetIndex(undefined);
  }

  return (
    <Section title="Colors (optional)" detail={`${colors.length} of ${MAX_COLOR_COUNT}`}>
      {colorDrops.map(({ dropCount, ...color }, index) => (
        <ColorRow
          key={index}
          color={color}
          dropCount={dropCount}
          showsParts={colors.length > 1}
          onEdit={() => setSheetIndex(index)}
          onChangeParts={(parts) => replaceColor(index, { ...color, parts })}
        />
      ))}
      {warning && <Banner message={warning} />}
      {colors.length < MAX_COLOR_COUNT && (
        <Button
          variant="secondary"
          icon="palette-outline"
          label="Add color"
          onPress={() => setSheetIndex(colors.length)}
        />
      )}
      {sheetIndex !== undefined && (
        <ColorSheet
          color={colors[sheetIndex]}
          onSave={(color) => replaceColor(sheetIndex, color)}
          onRemove={() => replaceColor(sheetIndex)}
          onClose={() => setSheetIndex(undefined)}
        />
      )}
    </Section>
  );
}
