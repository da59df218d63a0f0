import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/components/common/theme';

const MAX_SCALE = 5;

/** Magnifies `children` around the fingers for the duration of a pinch. */
export function PinchZoom({ children }: PropsWithChildren): ReactNode {
  const scale = useSharedValue(1);
  const focalPoint = useSharedValue({ x: 0, y: 0 });

  const pinchGesture = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => focalPoint.set({ x: focalX, y: focalY }))
    .onUpdate((event) => scale.set(Math.min(MAX_SCALE, Math.max(1, event.scale))))
    .onFinalize(() => scale.set(withTiming(1, { duration: ANIMATION_DURATION_MS })));

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalPoint.value.x * (1 - scale.value) },
      { translateY: focalPoint.value.y * (1 - scale.value) },
      { scale: scale.value },
    ],
  }));

  return (
    <GestureDetector gesture={pinchGesture} touchAction="pan-x">
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, transformOrigin: 'top left' },
});
