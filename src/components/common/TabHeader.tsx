import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '@/components/navigation/useAppNavigation';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { SCREEN_PADDING } from './theme';

type TabHeaderProps = PropsWithChildren<{ title: string; logo?: ReactNode }>;

/** The header of a tab. `children` appear before the Settings button. */
export function TabHeader({ title, logo, children }: TabHeaderProps): ReactNode {
  const navigation = useAppNavigation();

  return (
    <View style={styles.header}>
      {logo}
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
      <IconButton
        icon="cog-outline"
        label="Settings"
        color="onSurfaceVariant"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: SCREEN_PADDING,
    paddingRight: 6,
  },
  title: { flex: 1 },
});
