import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { WidgetLogo } from './WidgetLogo';
import { WidgetText } from './WidgetText';
import type { MixProps, WidgetTheme } from './widgetTheme';

type DropCountProps = { count: string; liquid: 'paint' | 'thinner'; theme: WidgetTheme };

function DropCount({ count, liquid, theme }: DropCountProps): ReactElement {
  return (
    <FlexWidget>
      <WidgetText text={count} variant="largeNumeral" color={liquid} theme={theme} />
      <WidgetText text={liquid} variant="label" color={liquid} theme={theme} />
    </FlexWidget>
  );
}

export function MediumDrops({ payload, theme }: MixProps): ReactElement {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
      }}
    >
      <FlexWidget style={{ flexDirection: 'row', flexGap: 10 * theme.scale }}>
        <DropCount count={payload.paintDrops} liquid="paint" theme={theme} />
        <WidgetText text=":" variant="largeNumeral" color="outline" theme={theme} />
        <DropCount count={payload.thinnerDrops} liquid="thinner" theme={theme} />
      </FlexWidget>
      <WidgetLogo size={66} theme={theme} />
    </FlexWidget>
  );
}
