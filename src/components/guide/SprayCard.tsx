import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { useSetting } from '@/components/common/storeHooks';
import { Text } from '@/components/common/Text';
import { RADII } from '@/components/common/theme';
import { calculateMix } from '@/utils/mix/calculateMix';
import type { MeterLevel } from '@/utils/mix/meterLevel';
import type { MixInput } from '@/utils/mix/mixInput';
import { formatPressure, formatSecondaryPressure } from '@/utils/mix/pressure';
import { preventLineBreaks } from '@/utils/text/preventLineBreaks';

const CONSISTENCY_DESCRIPTIONS: Record<MeterLevel, string> = {
  thick: 'This mix is thick, so it will cling and creep back slowly, like cream.',
  milk: 'It should run back steadily and leave an opaque film, like whole milk.',
  skimMilk: 'It should run back at once and leave a thin film, like skim milk.',
  thin: 'It should run back at once and leave only a faint, see-through film.',
  water: 'This mix is very thin, so it will run off like water and leave a tint.',
};

type SprayCardProps = { input: MixInput; stepNumber: number };

export function SprayCard({ input, stepNumber }: SprayCardProps): ReactNode {
  const unit = useSetting('pressureUnit');
  const pressure = `${formatPressure(input.psi, unit)} (${formatSecondaryPressure(input.psi, unit)})`;
  const consistency = CONSISTENCY_DESCRIPTIONS[calculateMix(input).meterLevel];

  return (
    <Card accessible style={styles.card}>
      <Text
        variant="label"
        color="onSurfaceVariant"
      >{`Step ${stepNumber} · ${input.nozzleMm} mm nozzle`}</Text>
      <Text variant="heading">{`Stir, then spray at ${preventLineBreaks(pressure)}`}</Text>
      <Text variant="caption" color="onSurfaceVariant">
        {`Drag a drop up the side of the cup. ${consistency} Test on scrap first.`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, borderRadius: RADII.sheet },
});
