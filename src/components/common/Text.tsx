import { memo, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  type StyleProp,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { customText } from 'react-native-paper';

import type { ColorRole } from '@/utils/brand/colors';

import { FONTS, TYPOGRAPHY } from './theme';
import { useColors } from './useColors';

export type TextVariant = keyof typeof TYPOGRAPHY;

const PaperText = customText<TextVariant>();

type TextProps = Omit<NativeTextProps, 'maxFontSizeMultiplier'> & {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: keyof typeof FONTS;
  align?: TextStyle['textAlign'];
  maxFontScale?: number;
};

/** Text that is already large scales less, as it does in the system's own apps. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  result: 1,
  title: 1.4,
  heading: 1.8,
  body: 2,
  caption: 2,
  label: 2,
};

function scaleFont(style: StyleProp<TextStyle>, scale: number): TextStyle {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'onSurface',
  weight,
  align,
  style,
  maxFontScale = MAX_FONT_SCALES[variant],
  children,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  // Android's maxFontSizeMultiplier limits the font size but not the line height.
  const isScaleLimited = fontScale > maxFontScale;

  return (
    <PaperText
      variant={variant}
      allowFontScaling={!isScaleLimited}
      style={[
        { color: colors[color], textAlign: align, includeFontPadding: false },
        weight && { fontFamily: FONTS[weight] },
        style,
        isScaleLimited && scaleFont([TYPOGRAPHY[variant], style], maxFontScale),
      ]}
      {...textProps}
    >
      {children}
    </PaperText>
  );
});
