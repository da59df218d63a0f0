import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';
import { RADII } from './theme';
import { useControlColor } from './useControlColor';

type SearchFieldProps = {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
};

const MAX_QUERY_LENGTH = 100;

export function SearchField(inputProps: SearchFieldProps): ReactNode {
  const backgroundColor = useControlColor();

  return (
    <View style={[styles.field, { backgroundColor }]}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="onSurfaceVariant"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: RADII.control,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48, paddingLeft: 12 },
});
