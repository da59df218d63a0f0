import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createThemedStyles } from './createThemedStyles';

type OverlayProps = PropsWithChildren<{
  label: string;
  /** Called for a tap on the backdrop, Android back and the VoiceOver escape gesture. */
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
}>;

/** A modal over a backdrop. iOS presents one modal at a time, so never open a second one over it. */
export function Overlay({ label, onDismiss, style, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  // A modal would also cover a screen that opens above its own.
  if (!isFocused) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onDismiss} style={[styles.backdrop, style]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.backdrop },
}));
