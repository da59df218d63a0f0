import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';

export type IconListItem = { icon: IconName; label: string; description: string };

type IconListProps = { items: IconListItem[] };

export function IconList({ items }: IconListProps): ReactNode {
  return (
    <Card style={styles.card}>
      {items.map(({ icon, label, description }) => (
        <View key={label} accessible style={styles.row}>
          <Icon name={icon} color="onSurfaceVariant" />
          <View style={styles.text}>
            <Text weight="medium">{label}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  text: { flex: 1 },
});
