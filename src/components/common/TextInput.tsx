import type { ReactNode, Ref } from 'react';
import { Platform, TextInput as NativeTextInput, type TextInputProps } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { MAX_FONT_SCALES } from './Text';
import { FONTS, TYPOGRAPHY } from './theme';
import { useColors } from './useColors';

export type ThemedTextInputProps = TextInputProps & { ref?: Ref<NativeTextInput> };

export function TextInput({ style, ...inputProps }: ThemedTextInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();

  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALES.body}
      placeholderTextColor={colors.onSurfaceVariant}
      // Android draws the selection in exactly this color. iOS lightens it, and tints the caret.
      selectionColor={Platform.OS === 'android' ? colors.outline : colors.primary}
      selectionHandleColor={colors.primary}
      cursorColor={colors.primary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // No lineHeight: iOS misplaces the text of a single-line input that has one.
  input: {
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.onSurface,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
