import type { PropsWithChildren, ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import type { WidgetTheme } from './widgetTheme';

type WidgetCardProps = PropsWithChildren<{
  link: string;
  accessibilityLabel: string;
  theme: WidgetTheme;
  style: FlexWidgetStyle;
}>;

/** The surface of the widget, which opens `link` on a tap. */
export function WidgetCard({
  link,
  accessibilityLabel,
  theme,
  style,
  children,
}: WidgetCardProps): ReactElement {
  return (
    <FlexWidget
      accessibilityLabel={accessibilityLabel}
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        borderRadius: 24 * theme.scale,
        backgroundColor: theme.colors.surface,
        ...style,
      }}
    >
      {children}
    </FlexWidget>
  );
}
