import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { Text } from './Text';
import type { LinkAction } from './TextLink';
import { FONTS, MAX_CONTENT_WIDTH, RADII, SCREEN_PADDING, TOUCH_TARGET } from './theme';
import { useAnnouncement } from './useAnnouncement';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10000;

type ToastProps = {
  message: string;
  action?: LinkAction;
  onDismiss: () => void;
  /** The distance from the bottom of the parent view. */
  bottomOffset?: number;
};

export function Toast({ message, action, onDismiss, bottomOffset = 0 }: ToastProps): ReactNode {
  useAnnouncement(message);

  return (
    <Snackbar
      // A new key restarts the timeout.
      key={message}
      visible
      duration={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      action={
        action && { ...action, labelStyle: styles.actionLabel, contentStyle: styles.actionContent }
      }
      onDismiss={onDismiss}
      wrapperStyle={[styles.wrapper, { paddingBottom: bottomOffset }]}
      style={styles.toast}
    >
      <Text variant="caption" weight="medium" color="onPrimary">
        {message}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: 'center', maxWidth: MAX_CONTENT_WIDTH },
  toast: { marginHorizontal: SCREEN_PADDING, marginBottom: 12, borderRadius: RADII.card },
  actionLabel: { fontFamily: FONTS.semibold, textDecorationLine: 'underline' },
  actionContent: { minHeight: TOUCH_TARGET },
});
