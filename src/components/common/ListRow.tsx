import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = {
  label: string;
  detail?: string;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
};

export function ListRow({ label, detail, onPress }: ListRowProps): ReactNode {
  const content = (
    <View style={styles.text}>
      <Text>{label}</Text>
      {detail && (
        <Text variant="caption" color="onSurfaceVariant">
          {detail}
        </Text>
      )}
    </View>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" size={20} color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 4 },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
