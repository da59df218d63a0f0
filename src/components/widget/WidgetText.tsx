import type { ReactElement } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

import type { ColorRole } from '@/utils/brand/colors';

import type { WidgetTheme } from './widgetTheme';

/** Each `fontFamily` is the name of a file in the widget plugin's `fonts` in app.json. */
const VARIANTS = {
  largeNumeral: { fontFamily: 'Poppins_600SemiBold', baseFontSize: 56, lineHeightEm: 0.92 },
  smallNumeral: { fontFamily: 'Poppins_600SemiBold', baseFontSize: 38, lineHeightEm: 1.1 },
  title: { fontFamily: 'Poppins_600SemiBold', baseFontSize: 13, lineHeightEm: 1.3 },
  caption: { fontFamily: 'Poppins_500Medium', baseFontSize: 13, lineHeightEm: 1.3 },
  label: { fontFamily: 'Poppins_500Medium', baseFontSize: 12, lineHeightEm: 1.3 },
};

const MIN_FONT_SIZE = 11;
/** A TextView is as tall as the bounding box of Poppins. */
const TEXT_VIEW_HEIGHT_EM = 1.75;
/** From the top of that box to the middle of a capital letter. */
const CAPITAL_CENTER_EM = 0.74;

type WidgetTextProps = {
  text: string;
  variant: keyof typeof VARIANTS;
  theme: WidgetTheme;
  color?: ColorRole;
  truncate?: 'END' | 'MIDDLE';
  /** Fills the width, and reduces the font size until `text` fits. */
  shrinksToFit?: boolean;
};

/** One line of text. Android ignores `lineHeight` on a single line, so the parent crops it. */
export function WidgetText({
  text,
  variant,
  theme,
  color = 'onSurfaceVariant',
  truncate,
  shrinksToFit = false,
}: WidgetTextProps): ReactElement {
  const { fontFamily, baseFontSize, lineHeightEm } = VARIANTS[variant];
  const fontSize = Math.max(MIN_FONT_SIZE, Math.floor(baseFontSize * theme.scale));
  const width = shrinksToFit ? 'match_parent' : 'wrap_content';

  return (
    <FlexWidget style={{ width, height: fontSize * lineHeightEm }}>
      <TextWidget
        text={text}
        maxLines={1}
        truncate={truncate}
        allowFontScaling={false}
        style={{
          width,
          height: fontSize * TEXT_VIEW_HEIGHT_EM,
          marginTop: fontSize * (lineHeightEm / 2 - CAPITAL_CENTER_EM),
          color: theme.colors[color],
          fontFamily,
          fontSize,
          adjustsFontSizeToFit: shrinksToFit,
        }}
      />
    </FlexWidget>
  );
}
