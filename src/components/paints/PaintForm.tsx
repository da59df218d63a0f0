import { useState, type ComponentProps, type ReactNode } from 'react';

import { Section } from '@/components/common/Section';
import { SegmentedControl, type SegmentOption } from '@/components/common/SegmentedControl';
import { TextField } from '@/components/common/TextField';
import type { Chemistry } from '@/utils/mix/mixInput';
import { paintFormSchema, type PaintFormValues } from '@/utils/paints/paintForm';
import { getFieldError } from '@/utils/text/parseValue';

import { ViscosityPresets } from './ViscosityPresets';

const CHEMISTRY_OPTIONS: SegmentOption<Chemistry>[] = [
  { value: 'acrylic', label: 'Acrylic' },
  { value: 'alcoholAcrylic', label: 'Alcohol', accessibleName: 'Alcohol acrylic' },
  { value: 'lacquer', label: 'Lacquer' },
  { value: 'enamel', label: 'Enamel' },
];

type TextFieldName = Exclude<keyof PaintFormValues, 'chemistry'>;

type PaintFormProps = { values: PaintFormValues; onChange: (values: PaintFormValues) => void };

export function PaintForm({ values, onChange }: PaintFormProps): ReactNode {
  const [touchedFields, setTouchedFields] = useState<Partial<Record<TextFieldName, true>>>({});

  function getFieldProps(name: TextFieldName): Omit<ComponentProps<typeof TextField>, 'label'> {
    const value = values[name];
    const showsError = value !== '' || touchedFields[name];
    return {
      value,
      error: showsError ? getFieldError(paintFormSchema.entries[name], value) : undefined,
      onChangeText: (text) => onChange({ ...values, [name]: text }),
      onBlur: () => setTouchedFields({ ...touchedFields, [name]: true }),
    };
  }

  return (
    <>
      <TextField
        label="Brand"
        autoCapitalize="words"
        autoCorrect={false}
        {...getFieldProps('brand')}
      />
      <TextField
        label="Line"
        autoCapitalize="words"
        autoCorrect={false}
        {...getFieldProps('line')}
      />
      <Section title="Paint type">
        <SegmentedControl
          label="Paint type"
          options={CHEMISTRY_OPTIONS}
          value={values.chemistry}
          minSegmentWidth={68}
          onChange={(chemistry) => onChange({ ...values, chemistry })}
        />
      </Section>
      <TextField label="Viscosity" inputMode="decimal" {...getFieldProps('viscosity')} />
      <ViscosityPresets
        value={values.viscosity}
        onChange={(viscosity) => onChange({ ...values, viscosity })}
      />
      <TextField label="Note (optional)" multiline {...getFieldProps('note')} />
    </>
  );
}
