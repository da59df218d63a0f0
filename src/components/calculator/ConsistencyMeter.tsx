import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMeterLevelColor, MeterBar } from '@/components/common/MeterBar';
import { Text } from '@/components/common/Text';
import { METER_LEVEL_LABELS } from '@/utils/mix/formatMix';
import { METER_LEVELS, type MeterLevel } from '@/utils/mix/meterLevel';

type ConsistencyMeterProps = { mixIndex?: number; meterLevel?: MeterLevel };

/** Hidden from screen readers, which hear the level as part of the result. */
export const ConsistencyMeter = memo(function ConsistencyMeter({
  mixIndex,
  meterLevel,
}: ConsistencyMeterProps): ReactNode {
  return (
    <View aria-hidden>
      <MeterBar mixIndex={mixIndex} />
      <View style={styles.labels}>
        {METER_LEVELS.map((level) => (
          <View key={level} style={styles.labelCell}>
            <Text
              variant="label"
              color={level === meterLevel ? getMeterLevelColor(level) : 'onSurfaceVariant'}
              weight={level === meterLevel ? 'semibold' : 'medium'}
              align="center"
              maxFontScale={1.15}
              style={styles.label}
            >
              {METER_LEVEL_LABELS[level]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  labels: { flexDirection: 'row' },
  labelCell: { flex: 1 },
  // "Skim milk" is wider than a fifth of the meter on a small phone.
  label: { marginHorizontal: -10 },
});
