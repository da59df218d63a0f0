import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { createThemedStyles } from '@/components/common/createThemedStyles';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';

type TextListSectionProps = { title: string; items: readonly string[] };

export function TextListSection({ title, items }: TextListSectionProps): ReactNode {
  const styles = useStyles();

  return (
    <Section title={title}>
      <Card role="list" style={styles.list}>
        {items.map((item, index) => (
          <View key={item} role="listitem" style={[styles.item, index > 0 && styles.divider]}>
            <Text>{item}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { paddingVertical: 2 },
  item: { paddingVertical: 10 },
  divider: { borderTopWidth: 1, borderTopColor: colors.surfaceVariant },
}));
