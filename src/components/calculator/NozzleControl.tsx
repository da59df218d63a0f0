import { memo, type ReactNode } from 'react';

import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useSetting } from '@/components/common/storeHooks';
import { useHapticTick } from '@/components/common/useHapticTick';
import { NOZZLE_SIZES } from '@/utils/mix/mixInput';

import type { SetupControlProps } from './SetupControlProps';

export const NozzleControl = memo(function NozzleControl({
  nozzleMm,
  onChange,
}: SetupControlProps<'nozzleMm'>): ReactNode {
  const enabledSizes = useSetting('nozzleSizes');
  const playTick = useHapticTick();
  const options = NOZZLE_SIZES.filter(
    (size) => size === nozzleMm || enabledSizes.includes(size),
  ).map((size) => ({ value: size, label: String(size), accessibleName: `${size} mm` }));

  return (
    <Section title="Nozzle" detail="mm">
      <SegmentedControl
        label="Nozzle"
        options={options}
        value={nozzleMm}
        onChange={(size) => {
          playTick();
          onChange({ nozzleMm: size });
        }}
      />
    </Section>
  );
});
