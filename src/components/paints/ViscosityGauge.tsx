import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/components/common/createThemedStyles';
import { Text } from '@/components/common/Text';
import { RADII } from '@/components/common/theme';
import { formatViscosity } from '@/utils/mix/formatMix';
import { VISCOSITY_RANGE } from '@/utils/mix/ranges';

const MIN_WINDOW_WIDTH_FOR_BAR = 350;

type ViscosityGaugeProps = { viscosity: number };

export function ViscosityGauge({ viscosity }: ViscosityGaugeProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();

  return (
    <View style={styles.gauge}>
      {width / fontScale >= MIN_WINDOW_WIDTH_FOR_BAR && (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(100 * viscosity) / VISCOSITY_RANGE.max}%` }]} />
        </View>
      )}
      <Text variant="caption" color="onSurfaceVariant" align="right" style={styles.value}>
        {formatViscosity(viscosity)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gauge: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  track: { width: 44, borderRadius: RADII.pill, backgroundColor: colors.outline },
  fill: { height: 5, borderRadius: RADII.pill, backgroundColor: colors.paint },
  value: { minWidth: 30 },
}));
