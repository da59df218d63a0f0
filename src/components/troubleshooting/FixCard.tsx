import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';

const MIN_TEXT_WIDTH = 160;

type FixCardProps = PropsWithChildren<{ title: string; lines: readonly string[] }>;

/** `children` appear beside the text, or below it when the font scale requires. */
export function FixCard({ title, lines, children }: FixCardProps): ReactNode {
  const { fontScale } = useWindowDimensions();

  return (
    <Card style={styles.card}>
      <View accessible style={[styles.text, { width: MIN_TEXT_WIDTH * fontScale }]}>
        <Text weight="semibold">{title}</Text>
        {lines.map((line) => (
          <Text key={line} variant="caption" color="onSurfaceVariant">
            {line}
          </Text>
        ))}
      </View>
      {children && <View style={styles.action}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 12,
    paddingRight: 12,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  action: { minWidth: 76 },
});
