import type { PropsWithChildren, ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { WidgetCard } from './WidgetCard';
import { WidgetText } from './WidgetText';
import type { MixProps } from './widgetTheme';

type MixWidgetProps = PropsWithChildren<MixProps & { horizontalPadding: number }>;

/** The names above the drop counts in `children`, and the pressure and nozzle below. */
export function MixWidget({
  payload,
  theme,
  horizontalPadding,
  children,
}: MixWidgetProps): ReactElement {
  return (
    <WidgetCard
      link={payload.link}
      accessibilityLabel={payload.accessibilityLabel}
      theme={theme}
      style={{
        justifyContent: 'space-between',
        paddingHorizontal: horizontalPadding * theme.scale,
        paddingVertical: 12 * theme.scale,
      }}
    >
      <FlexWidget>
        {payload.recipeName && (
          <WidgetText
            text={payload.recipeName}
            variant="title"
            color="onSurface"
            truncate="END"
            theme={theme}
          />
        )}
        {/* The lines of one brand often differ only in their last word. */}
        <WidgetText text={payload.paintName} variant="caption" truncate="MIDDLE" theme={theme} />
      </FlexWidget>
      {children}
      <WidgetText text={payload.setup} variant="caption" theme={theme} shrinksToFit />
    </WidgetCard>
  );
}
