import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type EmptyStateProps = PropsWithChildren<{
  illustration: ReactNode;
  title: string;
  message: string;
}>;

/** Fills its parent with a message. `children` are the buttons that lead onward. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  useAnnouncement(title);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {illustration}
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  title: { alignSelf: 'stretch', marginTop: 20 },
  message: { width: '100%', maxWidth: 300, marginTop: 8 },
  actions: { minWidth: 200, maxWidth: '100%', gap: 8, marginTop: 24 },
});
