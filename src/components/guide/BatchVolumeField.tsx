import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TextField } from '@/components/common/TextField';
import { batchVolumeSchema } from '@/utils/recipes/mixingSteps';
import { getFieldError } from '@/utils/text/parseValue';

/** A large cup, then common bottle sizes. */
const PRESET_OPTIONS = ['5', '10', '17', '30', '60'].map((value) => ({
  value,
  label: `${value} ml`,
}));

type BatchVolumeFieldProps = { text: string; onChangeText: (text: string) => void };

export function BatchVolumeField({ text, onChangeText }: BatchVolumeFieldProps): ReactNode {
  return (
    <>
      <SegmentedControl
        label="Common batch sizes"
        options={PRESET_OPTIONS}
        value={text}
        minSegmentWidth={52}
        onChange={onChangeText}
      />
      <TextField
        label="Batch size (ml)"
        inputMode="decimal"
        selectTextOnFocus
        value={text}
        error={getFieldError(batchVolumeSchema, text)}
        onChangeText={onChangeText}
      />
    </>
  );
}
