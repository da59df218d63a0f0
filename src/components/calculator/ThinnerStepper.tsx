import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stepper } from '@/components/common/Stepper';
import { Text } from '@/components/common/Text';
import { setThinnerDrops } from '@/utils/mix/editMixInput';
import { createInputUpdate } from '@/utils/mix/mixFormValue';
import { THINNER_DROPS_RANGE } from '@/utils/mix/ranges';
import { formatCount } from '@/utils/text/formatCount';

import type { MixFormProps } from './MixFormProps';

type ThinnerStepperProps = Pick<MixFormProps, 'onChange'> & { thinnerDrops: number };

export const ThinnerStepper = memo(function ThinnerStepper({
  thinnerDrops,
  onChange,
}: ThinnerStepperProps): ReactNode {
  return (
    <Stepper
      label="Thinner drops"
      value={thinnerDrops}
      valueText={formatCount(thinnerDrops, 'drop')}
      range={THINNER_DROPS_RANGE}
      onChange={(dropCount) =>
        onChange(createInputUpdate((input) => setThinnerDrops(input, dropCount)))
      }
    >
      <Text variant="label" color="thinner" maxFontScale={1.15} style={styles.label}>
        Thinner
      </Text>
    </Stepper>
  );
});

const styles = StyleSheet.create({
  label: { marginHorizontal: 4 },
});
