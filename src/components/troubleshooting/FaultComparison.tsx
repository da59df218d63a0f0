import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import type { TroubleCard } from '@/utils/troubleshooting/troubleCard';

import { Illustration } from './illustrations/Illustration';

type FaultComparisonProps = { card: TroubleCard };

export function FaultComparison({ card }: FaultComparisonProps): ReactNode {
  const figures = [
    { variant: 'fault', caption: 'What you see', description: card.summary },
    { variant: 'target', caption: 'What you want', description: card.targetSummary },
  ] as const;

  return (
    <Card style={styles.card}>
      {figures.map(({ variant, caption, description }) => (
        <View
          key={variant}
          accessible
          role="img"
          aria-label={`${caption}: ${description}`}
          style={styles.figure}
        >
          <Illustration faultId={card.id} variant={variant} />
          <Text variant="label" color="onSurfaceVariant" align="center">
            {caption}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 8, padding: 8 },
  figure: { flex: 1, gap: 8 },
});
