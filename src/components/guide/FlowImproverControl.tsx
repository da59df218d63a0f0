import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MixFormProps } from '@/components/calculator/MixFormProps';
import { Card } from '@/components/common/Card';
import { Stepper } from '@/components/common/Stepper';
import { Text } from '@/components/common/Text';
import { createInputUpdate } from '@/utils/mix/mixFormValue';
import { FLOW_IMPROVER_DROPS_RANGE } from '@/utils/mix/ranges';
import { formatCount } from '@/utils/text/formatCount';

export function FlowImproverControl({ value, onChange }: MixFormProps): ReactNode {
  const dropCount = value.input.flowImproverDrops ?? 0;

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text weight="medium">Flow improver</Text>
        <Text variant="label" color="onSurfaceVariant">
          Optional extra drops
        </Text>
      </View>
      <Stepper
        label="Flow improver drops"
        value={dropCount}
        valueText={formatCount(dropCount, 'drop')}
        range={FLOW_IMPROVER_DROPS_RANGE}
        onChange={(flowImproverDrops) =>
          onChange(createInputUpdate((input) => ({ ...input, flowImproverDrops })))
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 4, paddingLeft: 16 },
  text: { flex: 1 },
});
