import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Adjustable, type AdjustableProps } from './Adjustable';
import { StepButton } from './StepButton';
import { Text } from './Text';

/** Shows `children` between the buttons, or `value` if there are none. */
export function Stepper({
  children,
  ...adjustableProps
}: PropsWithChildren<AdjustableProps>): ReactNode {
  const { label, value, range, onChange } = adjustableProps;

  return (
    <View style={styles.stepper}>
      <StepButton
        icon="minus"
        label={`${label}, minus one`}
        isDisabled={value <= range.min}
        onStep={() => onChange(value - 1)}
      />
      <Adjustable {...adjustableProps} style={styles.value}>
        {children ?? <Text weight="semibold">{value}</Text>}
      </Adjustable>
      <StepButton
        icon="plus"
        label={`${label}, plus one`}
        isDisabled={value >= range.max}
        onStep={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { minWidth: 40, alignItems: 'center' },
});
