import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector, useSetting } from '@/components/common/storeHooks';
import { Text } from '@/components/common/Text';
import {
  formatAirbrushSetup,
  formatEnvironment,
  formatFlowImprover,
  formatPaintName,
  THINNER_LABELS,
} from '@/utils/mix/formatMix';
import type { MixInput } from '@/utils/mix/mixInput';
import { selectIsPaintDeleted } from '@/utils/store/paintsSlice';

type LayerSetupProps = {
  input: MixInput;
  /** A line that repeats it is omitted. */
  layerTitle: string;
};

export function LayerSetup({ input, layerTitle }: LayerSetupProps): ReactNode {
  const pressureUnit = useSetting('pressureUnit');
  const tempUnit = useSetting('tempUnit');
  const isPaintDeleted = useAppSelector((state) => selectIsPaintDeleted(state, input.paintId));
  const lines = [
    `${formatPaintName(input.paintSnapshot)}${isPaintDeleted ? ' (deleted)' : ''}`,
    `${formatAirbrushSetup(input, pressureUnit)} · ${THINNER_LABELS[input.thinner]}`,
    input.envOn && formatEnvironment(input, tempUnit),
    formatFlowImprover(input),
  ].filter((line) => line && line !== layerTitle);

  return (
    <View accessible>
      {lines.map((line, index) => (
        <Text key={index} variant="caption" color="onSurfaceVariant">
          {line}
        </Text>
      ))}
    </View>
  );
}
