import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';

export function SettingsCard({ children }: PropsWithChildren): ReactNode {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4, paddingRight: 12 },
});
