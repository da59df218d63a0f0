import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { WidgetText } from './WidgetText';
import type { MixProps } from './widgetTheme';

export function SmallDrops({ payload, theme }: MixProps): ReactElement {
  const { paintDrops, thinnerDrops } = payload;

  return (
    <FlexWidget>
      <FlexWidget style={{ flexDirection: 'row', flexGap: 7 * theme.scale }}>
        <WidgetText text={paintDrops} variant="smallNumeral" color="paint" theme={theme} />
        <WidgetText text=":" variant="smallNumeral" theme={theme} />
        <WidgetText text={thinnerDrops} variant="smallNumeral" color="thinner" theme={theme} />
      </FlexWidget>
      <WidgetText text="paint : thinner" variant="label" theme={theme} />
    </FlexWidget>
  );
}
