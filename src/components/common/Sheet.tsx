import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from './createThemedStyles';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { ANIMATION_DURATION_MS, MAX_CONTENT_WIDTH, RADII, SCREEN_PADDING } from './theme';
import { IsOnSurfaceContext } from './useControlColor';

const ENTRY_OFFSET = 120;
const DISMISS_DRAG_DISTANCE = 80;

type SheetProps = PropsWithChildren<{
  title: string;
  onClose: () => void;
  /** Adds a Back button, for a second page within the sheet. */
  onBack?: () => void;
}>;

/** A bottom sheet. It is visible for as long as it is mounted. */
export function Sheet({ title, onClose, onBack, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const offset = useSharedValue(ENTRY_OFFSET);

  useEffect(() => offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS })), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
      else offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    // keyboardOffset is negative while the keyboard is open.
    paddingBottom: Math.max(insets.bottom, -keyboardOffset.value),
    transform: [{ translateY: offset.value }],
  }));

  return (
    <Overlay
      label={title}
      onDismiss={onBack ?? onClose}
      style={[styles.overlay, { paddingTop: insets.top + 8 }]}
    >
      <Animated.View style={[styles.sheet, animatedStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.grabber} />
            <View style={[styles.header, onBack && styles.headerWithBack]}>
              {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
              <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close sheet" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <IsOnSurfaceContext value>{children}</IsOnSurfaceContext>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 4,
    paddingLeft: SCREEN_PADDING,
    paddingRight: 6,
  },
  headerWithBack: { paddingLeft: 6 },
  title: { flex: 1 },
}));
