import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Slider } from 'react-native-awesome-slider';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { createThemedStyles } from '@/components/common/createThemedStyles';
import { RADII, TOUCH_TARGET } from '@/components/common/theme';
import { useColors } from '@/components/common/useColors';
import { PSI_RANGE } from '@/utils/mix/ranges';

const THUMB_RADIUS = 14;
const TRACK_HEIGHT = 6;
const HIT_SLOP = { top: 0, bottom: 0, left: THUMB_RADIUS, right: THUMB_RADIUS };
const TICK_PSIS = Array.from(
  { length: PSI_RANGE.max - PSI_RANGE.min + 1 },
  (_, index) => PSI_RANGE.min + index,
);

type PressureSliderProps = {
  thumbPsi: SharedValue<number>;
  /** Called with the nearest whole psi on every movement. */
  onSlide: (psi: number) => void;
  onSlideEnd: () => void;
};

// The slider's own step mode writes pixel offsets into `progress` and ignores `progress` after a
// tap, so this component uses the continuous mode and rounds. With `thumbWidth` 0, the center of
// the thumb stays under the finger.
export const PressureSlider = memo(function PressureSlider({
  thumbPsi,
  onSlide,
  onSlideEnd,
}: PressureSliderProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const minPsi = useSharedValue(PSI_RANGE.min);
  const maxPsi = useSharedValue(PSI_RANGE.max);

  return (
    <View style={styles.container}>
      <View style={styles.ticks}>
        {TICK_PSIS.map((psi) => (
          <View key={psi} style={psi % 5 === 0 ? styles.majorTick : styles.minorTick} />
        ))}
      </View>
      <Slider
        testID="pressure-track"
        progress={thumbPsi}
        minimumValue={minPsi}
        maximumValue={maxPsi}
        onValueChange={(psi) => onSlide(Math.round(psi))}
        onSlidingComplete={onSlideEnd}
        activeOffsetX={[-4, 4]}
        failOffsetY={[-10, 10]}
        panHitSlop={HIT_SLOP}
        isRTL={false}
        sliderHeight={TRACK_HEIGHT}
        thumbWidth={0}
        renderThumb={() => <View style={styles.thumb} />}
        bubbleMaxWidth={0}
        renderBubble={() => null}
        theme={{ minimumTrackTintColor: colors.primary, maximumTrackTintColor: colors.outline }}
        style={styles.slider}
        containerStyle={styles.track}
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  container: { paddingHorizontal: THUMB_RADIUS, marginTop: -4, paddingBottom: 2 },
  slider: { flex: undefined, height: TOUCH_TARGET },
  track: { borderRadius: RADII.pill },
  thumb: {
    width: THUMB_RADIUS * 2,
    height: THUMB_RADIUS * 2,
    marginLeft: -THUMB_RADIUS,
    borderRadius: THUMB_RADIUS,
    backgroundColor: colors.primary,
  },
  ticks: {
    position: 'absolute',
    left: THUMB_RADIUS,
    right: THUMB_RADIUS,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  majorTick: { width: 1, height: 8, backgroundColor: colors.onSurfaceVariant },
  minorTick: { width: 1, height: 4, backgroundColor: colors.outline },
}));
