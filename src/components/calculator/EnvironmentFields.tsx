import { memo, useState, type ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { Columns } from '@/components/common/Columns';
import { useSetting } from '@/components/common/storeHooks';
import { TextField } from '@/components/common/TextField';
import { enterEnvironmentText, getEnvironmentError } from '@/utils/mix/environmentFields';
import { getHumidityWarning, getTemperatureWarning } from '@/utils/mix/mixAdvice';
import type { EnvironmentField, MixFormValue } from '@/utils/mix/mixFormValue';
import { convertFromCelsius, formatReading } from '@/utils/mix/temperature';
import { parseDecimal } from '@/utils/text/parseDecimal';

import type { MixFormProps } from './MixFormProps';

/** Covers the floating-point error of a conversion from °F to °C and back. */
const CONVERSION_TOLERANCE = 1e-9;

/** Text such as "21," stays as typed until the reading changes from elsewhere. */
function isTextOfReading(text: string, reading: number): boolean {
  const typedReading = parseDecimal(text);
  return typedReading !== undefined && Math.abs(typedReading - reading) < CONVERSION_TOLERANCE;
}

type EnvironmentInputProps = Pick<MixFormProps, 'onChange'> & {
  field: EnvironmentField;
  label: string;
  reading: number;
  invalidText: string | undefined;
};

function EnvironmentInput({
  field,
  label,
  reading,
  invalidText,
  onChange,
}: EnvironmentInputProps): ReactNode {
  const unit = useSetting('tempUnit');
  const [typedText, setTypedText] = useState('');
  const validText = isTextOfReading(typedText, reading) ? typedText : formatReading(reading);

  return (
    <TextField
      label={label}
      inputMode={field === 'temperature' ? 'decimal' : 'numeric'}
      selectTextOnFocus
      value={invalidText ?? validText}
      error={invalidText === undefined ? undefined : getEnvironmentError(field, unit)}
      onChangeText={(text) => {
        setTypedText(text);
        onChange((value) => enterEnvironmentText(value, field, text, unit));
      }}
    />
  );
}

type EnvironmentFieldsProps = Pick<MixFormProps, 'onChange'> &
  Pick<MixFormValue, 'invalidText'> & { tempC: number; humidityPct: number };

export const EnvironmentFields = memo(function EnvironmentFields({
  tempC,
  humidityPct,
  invalidText,
  onChange,
}: EnvironmentFieldsProps): ReactNode {
  const unit = useSetting('tempUnit');
  const temperatureWarning =
    invalidText.temperature === undefined && getTemperatureWarning(tempC, unit);
  const humidityWarning = invalidText.humidity === undefined && getHumidityWarning(humidityPct);

  return (
    <>
      <Columns minColumnWidth={140}>
        <EnvironmentInput
          field="temperature"
          label={`Temperature (°${unit})`}
          reading={convertFromCelsius(tempC, unit)}
          invalidText={invalidText.temperature}
          onChange={onChange}
        />
        <EnvironmentInput
          field="humidity"
          label="Humidity (%)"
          reading={humidityPct}
          invalidText={invalidText.humidity}
          onChange={onChange}
        />
      </Columns>
      {temperatureWarning && <Banner message={temperatureWarning} />}
      {humidityWarning && <Banner message={humidityWarning} />}
    </>
  );
});
