import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Swatch } from '@/components/common/Swatch';
import { Text } from '@/components/common/Text';
import { RADII } from '@/components/common/theme';
import type { ColorRole } from '@/utils/brand/colors';
import type { MixingStep } from '@/utils/recipes/mixingSteps';
import { formatCount } from '@/utils/text/formatCount';

import { DropTally } from './DropTally';

const STEP_COLORS: Record<MixingStep['kind'], ColorRole> = {
  thinner: 'thinner',
  flowImprover: 'success',
  paint: 'paint',
};

export type AmountUnit = 'drops' | 'ml';

type StepCardProps = { step: MixingStep; stepNumber: number; unit: AmountUnit };

export function StepCard({ step, stepNumber, unit }: StepCardProps): ReactNode {
  const { kind, title, detail, swatch, amount } = step;
  const color = STEP_COLORS[kind];
  const amountText = unit === 'ml' ? `${amount} ml` : formatCount(amount, 'drop');

  return (
    <Card
      accessible
      role="group"
      aria-label={`Step ${stepNumber}: ${title}, ${amountText}. ${detail}`}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="label" color="onSurfaceVariant">{`Step ${stepNumber}`}</Text>
          <View style={styles.titleRow}>
            {swatch && <Swatch colors={[{ swatch }]} size={18} />}
            <Text variant="heading" style={styles.text}>
              {title}
            </Text>
          </View>
          <Text variant="caption" color="onSurfaceVariant">
            {detail}
          </Text>
        </View>
        <Text variant="result" color={color} style={unit === 'ml' && styles.volume}>
          {amount}
          {unit === 'ml' && (
            <Text weight="medium" color={color}>
              {' ml'}
            </Text>
          )}
        </Text>
      </View>
      {unit === 'drops' && amount > 0 && <DropTally dropCount={amount} color={color} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 12, borderRadius: RADII.sheet },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1, minWidth: 0 },
  volume: { fontSize: 40 },
});
