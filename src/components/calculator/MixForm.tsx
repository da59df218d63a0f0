import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Columns } from '@/components/common/Columns';
import { PaintField } from '@/components/paints/PaintField';
import { calculateMix } from '@/utils/mix/calculateMix';
import { changePaint, changeSetup, type SetupChanges } from '@/utils/mix/editMixInput';
import { getCompatibilityWarning, getThinPaintAdvice } from '@/utils/mix/mixAdvice';
import { createInputUpdate } from '@/utils/mix/mixFormValue';
import type { PaintSelection } from '@/utils/mix/mixInput';

import { EnvironmentFields } from './EnvironmentFields';
import { EnvironmentSwitch } from './EnvironmentSwitch';
import type { MixFormProps } from './MixFormProps';
import { NozzleControl } from './NozzleControl';
import { PressureControl, type PressurePreviewProps } from './PressureControl';
import { ThinnerControl } from './ThinnerControl';
import { TotalDropsControl } from './TotalDropsControl';

/** The inputs of a mix, for the calculator and for a recipe layer. */
export function MixForm({
  value,
  onChange,
  onPreviewPsi,
}: MixFormProps & PressurePreviewProps): ReactNode {
  const { input, invalidText } = value;
  const compatibilityWarning = getCompatibilityWarning(input);
  const thinPaintAdvice = getThinPaintAdvice(input, calculateMix(input));

  const updateSetup = useCallback(
    (changes: SetupChanges) => onChange(createInputUpdate((mix) => changeSetup(mix, changes))),
    [onChange],
  );
  const updatePaint = useCallback(
    (selection: PaintSelection) =>
      onChange(createInputUpdate((mix) => changePaint(mix, selection))),
    [onChange],
  );

  return (
    <View style={styles.form}>
      <PaintField
        paintId={input.paintId}
        paintSnapshot={input.paintSnapshot}
        onChange={updatePaint}
      />
      <NozzleControl nozzleMm={input.nozzleMm} onChange={updateSetup} />
      <PressureControl psi={input.psi} onChange={updateSetup} onPreviewPsi={onPreviewPsi} />
      <ThinnerControl thinner={input.thinner} onChange={updateSetup} />
      {compatibilityWarning && <Banner message={compatibilityWarning} />}
      {thinPaintAdvice && <Banner tone="info" message={thinPaintAdvice} />}
      <Columns minColumnWidth={160}>
        <TotalDropsControl totalDrops={input.totalDrops} onChange={updateSetup} />
        <EnvironmentSwitch envOn={input.envOn} onChange={updateSetup} />
      </Columns>
      {input.envOn && (
        <EnvironmentFields
          tempC={input.tempC}
          humidityPct={input.humidityPct}
          invalidText={invalidText}
          onChange={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12 },
});
