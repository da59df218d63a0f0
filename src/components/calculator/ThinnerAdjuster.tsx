import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stepper } from '@/components/common/Stepper';
import { Text } from '@/components/common/Text';
import type { LinkAction } from '@/components/common/TextLink';
import type { MixResult } from '@/utils/mix/calculateMix';
import { clearThinnerOverride, setThinnerDrops } from '@/utils/mix/editMixInput';
import { formatRatio } from '@/utils/mix/formatMix';
import { needsNoThinner } from '@/utils/mix/mixAdvice';
import { createInputUpdate, type MixFormUpdate } from '@/utils/mix/mixFormValue';
import type { MixInput } from '@/utils/mix/mixInput';
import { THINNER_DROPS_RANGE } from '@/utils/mix/ranges';
import { formatCount } from '@/utils/text/formatCount';

import { RatioSummary } from './RatioSummary';

type ThinnerAdjusterProps = {
  input: MixInput;
  result: MixResult;
  onChange: (update: MixFormUpdate) => void;
  /** Appears under the ratio, where Reset replaces it during an override. */
  link?: LinkAction;
  isCompact: boolean;
};

export function ThinnerAdjuster({
  input,
  result,
  onChange,
  link,
  isCompact,
}: ThinnerAdjusterProps): ReactNode {
  const hasOverride = input.thinnerOverride !== undefined;
  const dropDifference = result.paintDrops + result.thinnerDrops - input.totalDrops;
  const overrideDetail = `${Math.abs(dropDifference)} ${dropDifference < 0 ? 'fewer' : 'more'}`;
  const resetLink: LinkAction = {
    label: 'Reset',
    onPress: () => onChange(createInputUpdate(clearThinnerOverride)),
  };

  return (
    <>
      <RatioSummary
        title={
          needsNoThinner(input, result) ? 'No thinner needed' : `Ratio ${formatRatio(result.ratio)}`
        }
        detail={hasOverride ? overrideDetail : undefined}
        link={hasOverride ? resetLink : link}
        isCompact={isCompact}
      />
      <Stepper
        label="Thinner drops"
        value={result.thinnerDrops}
        valueText={formatCount(result.thinnerDrops, 'drop')}
        range={THINNER_DROPS_RANGE}
        onChange={(dropCount) =>
          onChange(createInputUpdate((current) => setThinnerDrops(current, dropCount)))
        }
      >
        <Text variant="label" color="thinner" maxFontScale={1.15} style={styles.label}>
          Thinner
        </Text>
      </Stepper>
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginHorizontal: 4 },
});
