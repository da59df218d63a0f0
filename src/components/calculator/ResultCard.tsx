import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import type { LinkAction } from '@/components/common/TextLink';
import { RADII, TOUCH_TARGET } from '@/components/common/theme';
import { useChangeAnnouncement } from '@/components/common/useChangeAnnouncement';
import { calculateMix } from '@/utils/mix/calculateMix';
import { formatResult } from '@/utils/mix/formatMix';
import { findInvalidField } from '@/utils/mix/mixFormValue';

import { ConsistencyMeter } from './ConsistencyMeter';
import type { MixFormProps } from './MixFormProps';
import { ResultCup } from './ResultCup';
import { ResultNumerals } from './ResultNumerals';
import { ThinnerAdjuster } from './ThinnerAdjuster';

type ResultCardProps = MixFormProps & {
  isCompact: boolean;
  /** Appears under the ratio, and moves to the cup while Reset is there. */
  link?: LinkAction;
};

export function ResultCard({ value, onChange, isCompact, link }: ResultCardProps): ReactNode {
  const invalidField = findInvalidField(value);
  const result = invalidField ? undefined : calculateMix(value.input);
  const description = result ? formatResult(result) : `Check the ${invalidField} to see the mix`;
  const hasOverride = value.input.thinnerOverride !== undefined;
  const { paintDrops, thinnerDrops = 0 } = result ?? {};
  // Most slider steps change neither count, and then do not redraw the numerals or the cup.
  const drops = useMemo(
    () => (paintDrops === undefined ? undefined : { paintDrops, thinnerDrops }),
    [paintDrops, thinnerDrops],
  );
  useChangeAnnouncement(description);

  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      <View style={styles.result}>
        <View accessible role="status" aria-label={description}>
          <ResultNumerals drops={drops} isCompact={isCompact} />
        </View>
        <ResultCup
          drops={drops}
          link={result && hasOverride ? link : undefined}
          isCompact={isCompact}
        />
      </View>
      <ConsistencyMeter mixIndex={result?.mixIndex} meterLevel={result?.meterLevel} />
      <View style={styles.footer}>
        {result ? (
          <ThinnerAdjuster
            input={value.input}
            result={result}
            onChange={onChange}
            link={link}
            isCompact={isCompact}
          />
        ) : (
          <Text variant="caption" weight="semibold" color="error">
            {description}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 12, borderRadius: RADII.sheet },
  compactCard: { gap: 2, paddingHorizontal: 12, paddingVertical: 8 },
  result: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  footer: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', marginTop: 2 },
});
