import { memo, useState, type ReactNode } from 'react';

import { Badge } from '@/components/common/Badge';
import { DisclosureCard } from '@/components/common/DisclosureCard';
import { useAppSelector } from '@/components/common/storeHooks';
import { Text } from '@/components/common/Text';
import { CHEMISTRY_LABELS, formatPaintName, formatViscosity } from '@/utils/mix/formatMix';
import type { PaintSelection } from '@/utils/mix/mixInput';
import { selectIsPaintDeleted } from '@/utils/store/paintsSlice';

import { PaintPicker } from './PaintPicker';

type PaintFieldProps = PaintSelection & { onChange: (selection: PaintSelection) => void };

export const PaintField = memo(function PaintField({
  paintId,
  paintSnapshot,
  onChange,
}: PaintFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isDeleted = useAppSelector((state) => selectIsPaintDeleted(state, paintId));
  const { brand, line, chemistry, viscosity, correctionFactor } = paintSnapshot;
  const isTuned = correctionFactor !== undefined;
  const summary = `${isTuned ? 'Tuned' : CHEMISTRY_LABELS[chemistry]} · ${formatViscosity(viscosity)}`;

  return (
    <>
      <DisclosureCard
        aria-label={`Paint: ${formatPaintName(paintSnapshot)}, ${isDeleted ? '(deleted)' : summary}`}
        caption={brand}
        title={line}
        onPress={() => setIsPickerOpen(true)}
      >
        {isDeleted ? (
          <Text variant="label" color="warning">
            (deleted)
          </Text>
        ) : (
          <Badge label={summary} color={isTuned ? 'success' : 'onSurfaceVariant'} />
        )}
      </DisclosureCard>
      {isPickerOpen && (
        <PaintPicker
          selectedPaintId={paintId}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
});
