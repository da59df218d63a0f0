import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Text } from './Text';

type SectionProps = PropsWithChildren<{
  title: string;
  /** Text at the right of the title. */
  detail?: string;
  onLayout?: ViewProps['onLayout'];
}>;

export function Section({ title, detail, onLayout, children }: SectionProps): ReactNode {
  return (
    <View onLayout={onLayout} style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="label" color="onSurfaceVariant">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="label" color="onSurfaceVariant" numberOfLines={1} style={styles.detail}>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  header: { flexDirection: 'row', justifyContent: 'space-between', gap: 16, paddingHorizontal: 4 },
  detail: { flexShrink: 1 },
});
