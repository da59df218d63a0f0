import { memo, type ReactNode } from 'react';
import { type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { customText } from 'react-native-paper';

import type { ColorRole } from '@/utils/brand/colors';

import { FONTS, TYPOGRAPHY } from './theme';
import { useColors } from './useColors';

export type TextVariant = keyof typeof TYPOGRAPHY;

const PaperText = customText<TextVariant>();

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: keyof typeof FONTS;
  align?: TextStyle['textAlign'];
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

export const Text = memo(function Text({
  variant = 'body',
  color = 'onSurface',
  weight,
  align,
  style,
  children,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();

  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        { color: colors[color], textAlign: align, includeFontPadding: false },
        weight && { fontFamily: FONTS[weight] },
        style,
      ]}
      {...textProps}
    >
      {children}
    </PaperText>
  );
});
