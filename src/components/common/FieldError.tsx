import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type FieldErrorProps = { message: string };

export function FieldError({ message }: FieldErrorProps): ReactNode {
  useAnnouncement(message);

  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={18} color="error" />
      <Text role="alert" variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: 4 },
  message: { flex: 1 },
});
