import type { ReactElement } from 'react';

import { CALCULATOR_LINK } from '@/utils/widget/mixLink';

import { WidgetCard } from './WidgetCard';
import { WidgetLogo } from './WidgetLogo';
import { WidgetText } from './WidgetText';
import type { WidgetTheme } from './widgetTheme';

const MESSAGE = 'No recipe yet';

type EmptyWidgetProps = { theme: WidgetTheme };

export function EmptyWidget({ theme }: EmptyWidgetProps): ReactElement {
  return (
    <WidgetCard
      link={CALCULATOR_LINK}
      accessibilityLabel={MESSAGE}
      theme={theme}
      style={{ alignItems: 'center', justifyContent: 'center', flexGap: 6 * theme.scale }}
    >
      <WidgetLogo size={40} theme={theme} />
      <WidgetText text={MESSAGE} variant="caption" theme={theme} />
    </WidgetCard>
  );
}
