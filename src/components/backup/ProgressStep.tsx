import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { useColors } from '@/components/common/useColors';
import { useWakeLock } from '@/components/common/useWakeLock';

import { StepLayout } from './StepLayout';

const RING_SIZE = 144;
const RING = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: 66, strokeWidth: 10, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

type ProgressStepProps = {
  title: string;
  /** From 0 to 1. */
  progress: number | undefined;
  onCancel: () => void;
};

export function ProgressStep({ title, progress = 0, onCancel }: ProgressStepProps): ReactNode {
  const colors = useColors();
  const percent = Math.floor(progress * 100);
  useWakeLock();

  return (
    <StepLayout
      illustration={
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.indicator}
        >
          <View style={styles.ring}>
            <Svg width={RING_SIZE} height={RING_SIZE}>
              <Circle {...RING} stroke={colors.outline} />
              <Circle
                {...RING}
                stroke={colors.primary}
                strokeLinecap="round"
                strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
              />
            </Svg>
          </View>
          <Text variant="title">{`${percent}%`}</Text>
        </View>
      }
      title={title}
      message="Keep this screen open until it finishes."
      actions={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
