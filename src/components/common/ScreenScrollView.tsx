import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SCREEN_PADDING } from './theme';

/** Leaves room for the error message under the focused field. */
const KEYBOARD_CLEARANCE = 64;

type ScreenScrollViewProps = ComponentProps<typeof KeyboardAwareScrollView>;

/** The scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: 12, paddingHorizontal: SCREEN_PADDING, paddingBottom: 12 },
});
