import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion, type AnimatedRef } from 'react-native-reanimated';

import { LAYER_HEADER_HEIGHT } from './LayerHeader';

export const LAYER_GAP = 8;

export type EditorScrollViewRef = AnimatedRef<KeyboardAwareScrollViewRef>;

/** Scrolls the layer at `openIndex` to the top. Returns the `onLayout` of the layer section. */
export function useScrollToLayer(
  scrollViewRef: EditorScrollViewRef,
  openIndex: number,
): (event: LayoutChangeEvent) => void {
  const isMotionReduced = useReducedMotion();
  // Set once the section has grown around an open layer. An earlier scroll would be clamped.
  const [expandedSectionY, setExpandedSectionY] = useState<number>();

  useEffect(() => {
    if (openIndex < 0 || expandedSectionY === undefined) return;
    const y = expandedSectionY + openIndex * (LAYER_HEADER_HEIGHT + LAYER_GAP);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [expandedSectionY, isMotionReduced, openIndex, scrollViewRef]);

  return ({ nativeEvent: { layout } }) =>
    setExpandedSectionY(openIndex < 0 ? undefined : (expandedSectionY ?? layout.y));
}
