import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { isInRange, type Range } from '@/utils/mix/ranges';

export type AdjustableProps = {
  label: string;
  value: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  range: Range;
  onChange: (value: number) => void;
};

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Lets a screen reader step `value` by one with its adjust gesture. */
export function Adjustable({
  label,
  value,
  valueText,
  range,
  onChange,
  style,
  children,
}: PropsWithChildren<AdjustableProps & { style?: StyleProp<ViewStyle> }>): ReactNode {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const nextValue = value + (nativeEvent.actionName === 'increment' ? 1 : -1);
        if (isInRange(nextValue, range)) onChange(nextValue);
      }}
      style={style}
    >
      {children}
    </View>
  );
}
