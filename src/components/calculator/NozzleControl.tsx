import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useState, type ReactNode } from 'react';

import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useSetting } from '@/components/common/storeHooks';
import { useHapticTick } from '@/components/common/useHapticTick';
import { NOZZLE_SIZES, type NozzleSize } from '@/utils/mix/mixInput';

import type { SetupControlProps } from './SetupControlProps';

export const NozzleControl = memo(function NozzleControl({
  nozzleMm,
  onChange,
}: SetupControlProps<'nozzleMm'>): ReactNode {
  const enabledSizes = useSetting('nozzleSizes');
  const playTick = useHapticTick();
  // A loaded size that is not enabled keeps its chip until the screen is left, so a tap is reversible.
  const [extraSize, setExtraSize] = useState<NozzleSize>();
  if (nozzleMm !== extraSize && !enabledSizes.includes(nozzleMm)) setExtraSize(nozzleMm);
  useFocusEffect(useCallback(() => () => setExtraSize(undefined), []));

  const options = NOZZLE_SIZES.filter(
    (size) => size === extraSize || enabledSizes.includes(size),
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
