import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING } from './theme';

/** Holds the main actions below the scrolling body of a screen or sheet. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 12 },
});
