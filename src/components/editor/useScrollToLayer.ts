import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion, type AnimatedRef } from 'react-native-reanimated';

import { LAYER_HEADER_HEIGHT } from './LayerHeader';

export const LAYER_GAP = 8;
/** The sortable list grows a few frames after a layer opens. An earlier scroll would be clamped. */
const SCROLL_DELAY_MS = 150;

export type EditorScrollViewRef = AnimatedRef<KeyboardAwareScrollViewRef>;

/** Scrolls the layer at `layerIndex` to the top. Returns the `onLayout` of the layer section. */
export function useScrollToLayer(
  scrollViewRef: EditorScrollViewRef,
  layerIndex: number,
): (event: LayoutChangeEvent) => void {
  const sectionY = useRef(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (layerIndex < 0) return;
    const timeout = setTimeout(() => {
      const y = sectionY.current + layerIndex * (LAYER_HEADER_HEIGHT + LAYER_GAP);
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    }, SCROLL_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isMotionReduced, layerIndex, scrollViewRef]);

  return ({ nativeEvent }) => {
    sectionY.current = nativeEvent.layout.y;
  };
}
