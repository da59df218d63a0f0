import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorRole } from '@/utils/brand/colors';

import { createThemedStyles } from './createThemedStyles';
import { Text } from './Text';
import { RADII } from './theme';

type BadgeProps = { label: string; color?: ColorRole };

export function Badge({ label, color = 'onSurfaceVariant' }: BadgeProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.badge}>
      <Text variant="label" color={color} maxFontScale={1.3}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
