import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { FieldError } from './FieldError';
import { MAX_FONT_SCALES, Text } from './Text';
import { TextInput, type ThemedTextInputProps } from './TextInput';
import { RADII, TYPOGRAPHY } from './theme';
import { useControlColor } from './useControlColor';

type TextFieldProps = Omit<ThemedTextInputProps, 'style' | 'onFocus'> & {
  label: string;
  error?: string;
};

const VERTICAL_PADDING = 7;

export function TextField({ label, error, onBlur, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useControlColor();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const labelHeight = TYPOGRAPHY.label.lineHeight * Math.min(fontScale, MAX_FONT_SCALES.label);

  // The input fills the frame, with the label drawn behind it, so that the whole frame takes a tap.
  return (
    <View style={styles.field}>
      <View
        style={[
          styles.frame,
          { backgroundColor },
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        <Text
          aria-hidden
          variant="label"
          color="onSurfaceVariant"
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { paddingTop: VERTICAL_PADDING + labelHeight },
            inputProps.multiline && styles.multilineInput,
          ]}
          {...inputProps}
        />
      </View>
      {error && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  focused: { borderColor: colors.onSurfaceVariant },
  invalid: { borderColor: colors.error },
  label: { position: 'absolute', top: VERTICAL_PADDING, left: 15, right: 8 },
  input: {
    position: 'relative',
    minHeight: 52,
    paddingHorizontal: 15,
    paddingBottom: VERTICAL_PADDING,
  },
  multilineInput: { minHeight: 80, maxHeight: 200, textAlignVertical: 'top' },
}));
