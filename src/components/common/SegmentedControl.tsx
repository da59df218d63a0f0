import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type DimensionValue } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { Text } from './Text';
import { RADII, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';
import { useControlColor } from './useControlColor';

export type SegmentOption<Value> = {
  value: Value;
  label: string;
  accessibleName?: string;
  /** The width relative to the other segments of a single row. Defaults to 1. */
  widthFactor?: number;
};

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Segments wrap into even rows instead of getting narrower than this. */
  minSegmentWidth?: number;
};

function getColumnCount(optionCount: number, maxColumnCount: number): number {
  const rowCount = Math.ceil(optionCount / Math.max(1, maxColumnCount));
  return Math.ceil(optionCount / rowCount);
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  minSegmentWidth = TOUCH_TARGET,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const backgroundColor = useControlColor();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [trackWidth, setTrackWidth] = useState(0);
  const maxColumnCount = Math.floor((trackWidth || windowWidth) / (minSegmentWidth * fontScale));
  const columnCount = getColumnCount(options.length, maxColumnCount);
  // Not flexBasis: React Native keeps the first flexBasis of a view after it changes.
  const width: DimensionValue =
    columnCount === options.length ? 0 : `${Math.floor(99 / columnCount)}%`;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      style={[styles.track, { backgroundColor }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibleName}
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(option.value)}
            style={[styles.segment, { width, flexGrow: option.widthFactor ?? 1 }]}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text
                color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
                weight={isSelected ? 'semibold' : 'medium'}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.control },
  segment: { minHeight: TOUCH_TARGET, padding: 3 },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control - 3,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.primary },
  label: { fontSize: 14 },
}));
