import { memo, useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Adjustable } from '@/components/common/Adjustable';
import { useSetting } from '@/components/common/storeHooks';
import { Text } from '@/components/common/Text';
import { useHapticTick } from '@/components/common/useHapticTick';
import { formatPressure, formatSecondaryPressure } from '@/utils/mix/pressure';
import { PSI_RANGE } from '@/utils/mix/ranges';

import { PressureSlider } from './PressureSlider';
import type { SetupControlProps } from './SetupControlProps';

export type PressurePreviewProps = {
  /** If set, it receives the steps of a drag, then `undefined` when `onChange` gets the last one. */
  onPreviewPsi?: (psi: number | undefined) => void;
};

export const PressureControl = memo(function PressureControl({
  psi,
  onChange,
  onPreviewPsi,
}: SetupControlProps<'psi'> & PressurePreviewProps): ReactNode {
  const unit = useSetting('pressureUnit');
  const playTick = useHapticTick();
  const thumbPsi = useSharedValue(psi);
  const sliderPsi = useRef(psi);
  const leadingPressure = formatPressure(psi, unit);
  const secondaryPressure = formatSecondaryPressure(psi, unit);

  // The thumb follows the finger by itself, and follows `psi` only when something else changed it.
  // A passive effect could run after the next slider step and undo it.
  useLayoutEffect(() => {
    if (psi === sliderPsi.current) return;
    sliderPsi.current = psi;
    thumbPsi.set(psi);
  }, [psi, thumbPsi]);

  const slideToPsi = useCallback(
    (nextPsi: number) => {
      if (nextPsi === sliderPsi.current) return;
      sliderPsi.current = nextPsi;
      playTick();
      if (onPreviewPsi) onPreviewPsi(nextPsi);
      else onChange({ psi: nextPsi });
    },
    [onChange, onPreviewPsi, playTick],
  );
  const endSlide = useCallback(() => {
    thumbPsi.set(sliderPsi.current);
    onChange({ psi: sliderPsi.current });
    onPreviewPsi?.(undefined);
  }, [onChange, onPreviewPsi, thumbPsi]);

  return (
    <Adjustable
      label="Pressure"
      value={psi}
      valueText={`${leadingPressure}, ${secondaryPressure}`}
      range={PSI_RANGE}
      onChange={(nextPsi) => {
        playTick();
        onChange({ psi: nextPsi });
      }}
    >
      <View style={styles.header}>
        <Text variant="label" color="onSurfaceVariant">
          Pressure
        </Text>
        <View style={styles.readings}>
          <Text variant="heading">{leadingPressure}</Text>
          <Text variant="label" color="onSurfaceVariant" align="right" style={styles.secondary}>
            {`· ${secondaryPressure}`}
          </Text>
        </View>
      </View>
      <PressureSlider thumbPsi={thumbPsi} onSlide={slideToPsi} onSlideEnd={endSlide} />
    </Adjustable>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
  },
  readings: { flexDirection: 'row', alignItems: 'baseline' },
  secondary: { minWidth: 50 },
});
