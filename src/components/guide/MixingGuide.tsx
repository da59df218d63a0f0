import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SegmentedControl, type SegmentOption } from '@/components/common/SegmentedControl';
import { useWakeLock } from '@/components/common/useWakeLock';
import { getCompatibilityWarning } from '@/utils/mix/mixAdvice';
import { formatMissingColorWarning } from '@/utils/recipes/getColorDrops';
import {
  batchVolumeSchema,
  buildBatchSteps,
  buildDropSteps,
  type ColoredMix,
  type MixingStep,
} from '@/utils/recipes/mixingSteps';
import { parseValue } from '@/utils/text/parseValue';

import { BatchVolumeField } from './BatchVolumeField';
import { SprayCard } from './SprayCard';
import { StepCard, type AmountUnit } from './StepCard';

const UNIT_OPTIONS: SegmentOption<AmountUnit>[] = [
  { value: 'drops', label: 'Drops' },
  { value: 'ml', label: 'Batch in ml' },
];

function buildSteps(mix: ColoredMix, unit: AmountUnit, volumeText: string): MixingStep[] {
  if (unit === 'drops') return buildDropSteps(mix);
  const volumeMl = parseValue(batchVolumeSchema, volumeText);
  return volumeMl === undefined ? [] : buildBatchSteps(mix, volumeMl);
}

type MixingGuideProps = PropsWithChildren<{
  mix: ColoredMix;
  /** A new value scrolls back to the first step, and keeps the unit and the batch size. */
  pageKey?: string;
}>;

/** `children` appear before the first step. */
export function MixingGuide({ mix, pageKey, children }: MixingGuideProps): ReactNode {
  const [unit, setUnit] = useState<AmountUnit>('drops');
  const [volumeText, setVolumeText] = useState('10');
  const steps = buildSteps(mix, unit, volumeText);
  const compatibilityWarning = getCompatibilityWarning(mix.input);
  const emptyStep = steps.find(({ amount }) => amount === 0);
  useWakeLock();

  return (
    <ScreenScrollView key={pageKey} contentContainerStyle={styles.content}>
      <SegmentedControl label="Measure in" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
      {unit === 'ml' && <BatchVolumeField text={volumeText} onChangeText={setVolumeText} />}
      {children}
      {compatibilityWarning && <Banner message={compatibilityWarning} />}
      {emptyStep && <Banner message={formatMissingColorWarning(emptyStep.title, unit)} />}
      {steps.map((step, index) => (
        <StepCard key={index} step={step} stepNumber={index + 1} unit={unit} />
      ))}
      {steps.length > 0 && <SprayCard input={mix.input} stepNumber={steps.length + 1} />}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8 },
});
