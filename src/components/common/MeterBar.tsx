import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import type { ColorRole } from '@/utils/brand/colors';
import { getMeterPosition, type MeterLevel } from '@/utils/mix/meterLevel';

import { createThemedStyles } from './createThemedStyles';
import { ANIMATION_DURATION_MS, RADII } from './theme';

const GRADIENT_COLORS = ['#F0566E', '#F9B4B4', '#EFE6D6', '#B2E2E8', '#4FC1DA'] as const;
const GRADIENT_LOCATIONS = [0, 0.3, 0.5, 0.7, 1] as const;
const MARKER_WIDTH = 12;

export function getMeterLevelColor(level: MeterLevel): ColorRole {
  return level === 'skimMilk' ? 'success' : 'warning';
}

function Marker({ position }: { position: number }): ReactNode {
  const styles = useStyles();
  const percent = useDerivedValue(() =>
    withTiming(position * 100, { duration: ANIMATION_DURATION_MS }),
  );
  const animatedStyle = useAnimatedStyle(() => ({ left: `${percent.value}%` }));

  return <Animated.View style={[styles.marker, animatedStyle]} />;
}

type MeterBarProps = { mixIndex: number | undefined };

export function MeterBar({ mixIndex }: MeterBarProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.bar}>
      <LinearGradient
        colors={GRADIENT_COLORS}
        locations={GRADIENT_LOCATIONS}
        start={[0, 0]}
        end={[1, 0]}
        style={[styles.gradient, mixIndex === undefined && styles.inactive]}
      />
      {mixIndex !== undefined && <Marker position={getMeterPosition(mixIndex)} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { height: 26, justifyContent: 'center' },
  gradient: { height: 10, borderRadius: RADII.pill },
  inactive: { opacity: 0.25 },
  marker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: '100%',
    marginLeft: -MARKER_WIDTH / 2,
    borderWidth: 3,
    borderRadius: MARKER_WIDTH / 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
