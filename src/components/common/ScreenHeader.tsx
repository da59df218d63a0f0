import { useNavigation } from '@react-navigation/native';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

type ScreenHeaderProps = PropsWithChildren<{
  title?: string;
  /** Use `close` on a screen that slides up from the bottom. */
  exit?: 'back' | 'close';
}>;

/** The header of a stack screen. `children` appear at its right. */
export const ScreenHeader = memo(function ScreenHeader({
  title,
  exit = 'back',
  children,
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={exit === 'back' ? 'chevron-left' : 'close'}
        label={exit === 'back' ? 'Back' : 'Close'}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {title && (
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  title: { flex: 1, paddingHorizontal: 8 },
});
