import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { ColorStripes } from './ColorStripes';
import { createThemedStyles } from './createThemedStyles';
import { DropIcon } from './DropIcon';
import { RADII } from './theme';

type SwatchProps = { colors: readonly { swatch: string }[]; size: number };

/** A circle of `colors`, or a neutral drop if there are none. */
export const Swatch = memo(function Swatch({ colors, size }: SwatchProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.swatch, { width: size, height: size }]}>
      {colors.length > 0 ? (
        <ColorStripes swatches={colors.map(({ swatch }) => swatch)} slant={40} />
      ) : (
        <DropIcon height={size * 0.45} color="onSurfaceVariant" />
      )}
      <View style={styles.ring} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: colors.outline,
  },
}));
