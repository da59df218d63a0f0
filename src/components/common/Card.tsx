import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { RADII } from './theme';
import { IsOnSurfaceContext } from './useControlColor';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <IsOnSurfaceContext value>
      <View style={[styles.card, style]} {...viewProps} />
    </IsOnSurfaceContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 16, borderRadius: RADII.card, backgroundColor: colors.surface },
}));
