import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/common/Text';

const CONTROL_WIDTH = 144;

type SettingRowProps = PropsWithChildren<{ label: string }>;

/** A label with a control at its right, or below it at a large font scale. */
export function SettingRow({ label, children }: SettingRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      <Text style={[styles.label, { width: 100 * fontScale }]}>{label}</Text>
      <View style={[styles.control, { width: CONTROL_WIDTH * Math.max(1, fontScale) }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, paddingVertical: 4 },
  label: { flexGrow: 1, flexShrink: 1 },
  control: { maxWidth: '100%' },
});
