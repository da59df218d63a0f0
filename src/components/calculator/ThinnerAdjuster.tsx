import type { ReactNode } from 'react';

import type { LinkAction } from '@/components/common/TextLink';
import type { MixResult } from '@/utils/mix/calculateMix';
import { clearThinnerOverride } from '@/utils/mix/editMixInput';
import { formatRatio } from '@/utils/mix/formatMix';
import { needsNoThinner } from '@/utils/mix/mixAdvice';
import { createInputUpdate, type MixFormUpdate } from '@/utils/mix/mixFormValue';
import type { MixInput } from '@/utils/mix/mixInput';

import { RatioSummary } from './RatioSummary';
import { ThinnerStepper } from './ThinnerStepper';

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
      <ThinnerStepper thinnerDrops={result.thinnerDrops} onChange={onChange} />
    </>
  );
}
