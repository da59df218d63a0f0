import type { PropsWithChildren, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADII } from './theme';
import { Touchable } from './Touchable';

type DisclosureCardProps = PropsWithChildren<AccessibilityProps> & {
  caption: string;
  title: string;
  isOpen?: boolean;
  onPress: () => void;
};

/** A card that opens something. `children` appear before its chevron. */
export function DisclosureCard({
  caption,
  title,
  isOpen,
  children,
  ...touchableProps
}: DisclosureCardProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable style={styles.card} {...touchableProps}>
      <View style={styles.text}>
        <Text variant="label" color="onSurfaceVariant" numberOfLines={1}>
          {caption}
        </Text>
        <Text weight="semibold" numberOfLines={1}>
          {title}
        </Text>
      </View>
      {children}
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="onSurfaceVariant" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 4,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
