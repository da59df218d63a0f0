import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from './createThemedStyles';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextLink, type LinkAction } from './TextLink';
import { ANIMATION_DURATION_MS, MAX_CONTENT_WIDTH, RADII, SCREEN_PADDING } from './theme';
import { useAnnouncement } from './useAnnouncement';

const TIMEOUT_MS = 4000;
const TIMEOUT_WITH_ACTION_MS = 10000;
const ENTRY_OFFSET = 8;

type ToastProps = {
  message: string;
  /** `onPress` must also remove the toast. */
  action?: LinkAction;
  onDismiss: () => void;
  /** The distance from the bottom of the parent view. */
  bottomOffset?: number;
};

/** A timed message. It is visible for as long as it is mounted. */
export function Toast({ message, action, onDismiss, bottomOffset = 0 }: ToastProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);

  const timeoutMs = action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS;
  const dismissToast = useEffectEvent(onDismiss);
  useEffect(() => {
    const timer = setTimeout(() => dismissToast(), timeoutMs);
    return () => clearTimeout(timer);
  }, [message, timeoutMs]);

  // withTiming skips to the end value when the system asks for reduced motion.
  const entryProgress = useSharedValue(0);
  useEffect(
    () => entryProgress.set(withTiming(1, { duration: ANIMATION_DURATION_MS })),
    [entryProgress],
  );
  const entryStyle = useAnimatedStyle(() => ({
    opacity: entryProgress.value,
    transform: [{ translateY: ENTRY_OFFSET * (1 - entryProgress.value) }],
  }));

  return (
    <View style={[styles.container, { bottom: bottomOffset }]}>
      <Animated.View style={[styles.toast, !action && styles.withoutAction, entryStyle]}>
        <Text variant="caption" weight="medium" color="onPrimary" style={styles.message}>
          {message}
        </Text>
        {action && (
          <>
            <TextLink {...action} color="onPrimary" />
            <IconButton icon="close" label="Dismiss" color="onPrimary" onPress={onDismiss} />
          </>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: 12,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADII.card,
    backgroundColor: colors.primary,
    // Separates the toast from a primary button beneath it, which has the same color.
    boxShadow: `0 0 8px 6px ${colors.background}`,
  },
  withoutAction: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 8, paddingRight: 12 },
}));
