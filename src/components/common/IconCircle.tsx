import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorRole } from '@/utils/brand/colors';

import { createThemedStyles } from './createThemedStyles';
import { Icon, type IconName } from './Icon';
import { RADII } from './theme';

type IconCircleProps = { icon: IconName; color?: ColorRole };

export function IconCircle({ icon, color = 'onSurfaceVariant' }: IconCircleProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.circle}>
      <Icon name={icon} size={36} color={color} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
