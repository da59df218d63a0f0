import { memo, type ReactNode } from 'react';

import { Section } from '@/components/common/Section';
import { SegmentedControl, type SegmentOption } from '@/components/common/SegmentedControl';
import type { Thinner } from '@/utils/mix/mixInput';

import type { SetupControlProps } from './SetupControlProps';

const OPTIONS: SegmentOption<Thinner>[] = [
  { value: 'brand', label: 'Brand' },
  { value: 'water', label: 'Water' },
  { value: 'ipa', label: 'IPA' },
  { value: 'lacquer', label: 'Lacquer' },
];

export const ThinnerControl = memo(function ThinnerControl({
  thinner,
  onChange,
}: SetupControlProps<'thinner'>): ReactNode {
  return (
    <Section title="Thinner">
      <SegmentedControl
        label="Thinner"
        options={OPTIONS}
        value={thinner}
        minSegmentWidth={68}
        onChange={(value) => onChange({ thinner: value })}
      />
    </Section>
  );
});
