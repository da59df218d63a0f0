import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';

import { LOGO_PAINT_PATH, LOGO_THINNER_PATH } from '@/utils/brand/logoPaths';

import type { WidgetTheme } from './widgetTheme';

type WidgetLogoProps = { size: number; theme: WidgetTheme };

export function WidgetLogo({ size, theme: { colors, scale } }: WidgetLogoProps): ReactElement {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
    <path d="${LOGO_THINNER_PATH}" fill="${colors.thinner}"/>
    <path d="${LOGO_PAINT_PATH}" fill="${colors.paint}"/>
  </svg>`;

  return <SvgWidget svg={svg} style={{ width: size * scale, height: size * scale }} />;
}
