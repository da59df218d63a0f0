import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from './createThemedStyles';
import { MAX_CONTENT_WIDTH } from './theme';

type ScreenProps = PropsWithChildren<{ isFullWidth?: boolean }>;

/** The root of every screen. It applies the safe area and limits the width on tablets. */
export function Screen({ isFullWidth, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <View style={[styles.content, !isFullWidth && styles.readableWidth]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  content: { flex: 1, width: '100%' },
  readableWidth: { maxWidth: MAX_CONTENT_WIDTH },
}));
