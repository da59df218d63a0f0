import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/common/createThemedStyles';
import { Swatch } from '@/components/common/Swatch';
import { RADII, TOUCH_TARGET } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';

const PALETTE = {
  Black: '#17181B',
  Charcoal: '#41444B',
  Gray: '#8A8C91',
  Silver: '#C4C8CE',
  White: '#F7F7F4',
  Bone: '#E6DAB8',
  Maroon: '#6E1423',
  Red: '#C8202F',
  Orange: '#EA6E1E',
  Yellow: '#F4CB2E',
  Gold: '#C29A3A',
  Copper: '#B0643A',
  'Dark brown': '#4A2E20',
  Earth: '#7B5C3A',
  Sand: '#C4A96E',
  Peach: '#E9B08F',
  Olive: '#5E6337',
  'Dark green': '#26432F',
  Green: '#2F8F46',
  Lime: '#9CCB3B',
  Teal: '#0F7C84',
  'Sky blue': '#6FAEE4',
  Blue: '#2560BE',
  Navy: '#172C58',
  'Blue gray': '#66798C',
  Violet: '#4C2A85',
  Purple: '#8644A8',
  Lilac: '#BBA3DC',
  Magenta: '#C42A80',
  Pink: '#F29DB5',
};

export const DEFAULT_SWATCH = PALETTE.Gray;

type SwatchPaletteProps = { value: string | undefined; onChange: (swatch: string) => void };

export function SwatchPalette({ value, onChange }: SwatchPaletteProps): ReactNode {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label="Swatch" style={styles.palette}>
      {Object.entries(PALETTE).map(([name, swatch]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={swatch === value}
          onPress={() => onChange(swatch)}
          style={styles.cell}
        >
          <View style={[styles.ring, swatch === value && styles.selectedRing]}>
            <Swatch colors={[{ swatch }]} size={34} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  palette: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.66%', height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.pill, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
}));
