import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from './createThemedStyles';
import { Text } from './Text';
import { ANIMATION_DURATION_MS, RADII } from './theme';
import { Touchable } from './Touchable';

type SwitchRowProps = {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
};

const THUMB_TRAVEL = 20;

/** A switch whose whole row takes the tap. */
export function SwitchRow({ label, isOn, onChange, isDisabled }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Text style={styles.label}>{label}</Text>
      <View style={[styles.track, isOn && styles.onTrack, isDisabled && styles.disabled]}>
        <Animated.View style={[styles.thumb, isOn && styles.onThumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.outline },
  onTrack: { backgroundColor: colors.success },
  disabled: { opacity: 0.4 },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADII.pill,
    backgroundColor: colors.onSurfaceVariant,
  },
  onThumb: { backgroundColor: colors.onPrimary },
}));
