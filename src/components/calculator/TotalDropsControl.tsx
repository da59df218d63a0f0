import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Stepper } from '@/components/common/Stepper';
import { Text } from '@/components/common/Text';
import { TOTAL_DROPS_RANGE } from '@/utils/mix/ranges';
import { formatCount } from '@/utils/text/formatCount';

import type { SetupControlProps } from './SetupControlProps';

export const TotalDropsControl = memo(function TotalDropsControl({
  totalDrops,
  onChange,
}: SetupControlProps<'totalDrops'>): ReactNode {
  return (
    <Card style={styles.card}>
      <Stepper
        label="Total drops"
        value={totalDrops}
        valueText={formatCount(totalDrops, 'drop')}
        range={TOTAL_DROPS_RANGE}
        onChange={(value) => onChange({ totalDrops: value })}
      >
        <Text variant="label" color="onSurfaceVariant" numberOfLines={1} style={styles.label}>
          Total drops
        </Text>
        <Text weight="semibold">{totalDrops}</Text>
      </Stepper>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 4 },
  label: { fontSize: 11 },
});
