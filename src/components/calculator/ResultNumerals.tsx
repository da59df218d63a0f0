import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/common/createThemedStyles';
import { Text } from '@/components/common/Text';
import { RADII } from '@/components/common/theme';
import type { DropCounts } from '@/utils/mix/formatMix';

type NumeralProps = { kind: 'paint' | 'thinner'; dropCount?: number; isCompact: boolean };

function Numeral({ kind, dropCount, isCompact }: NumeralProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={isCompact ? styles.compactNumeral : styles.numeral}>
      <Text variant="result" color={kind} style={isCompact ? styles.compactDigits : styles.digits}>
        {dropCount ?? '–'}
      </Text>
      <Text variant="label" color={kind} maxFontScale={1.3}>
        {kind}
      </Text>
    </View>
  );
}

type ResultNumeralsProps = { drops?: DropCounts; isCompact: boolean };

/** Each numeral is as wide as two digits, so nothing shifts as the counts change. */
export const ResultNumerals = memo(function ResultNumerals({
  drops,
  isCompact,
}: ResultNumeralsProps): ReactNode {
  const styles = useStyles();
  const dotStyle = [styles.dot, isCompact && styles.compactDot];

  return (
    <View style={styles.row}>
      <Numeral kind="paint" dropCount={drops?.paintDrops} isCompact={isCompact} />
      <View style={isCompact ? styles.compactColon : styles.colon}>
        <View style={dotStyle} />
        <View style={dotStyle} />
      </View>
      <Numeral kind="thinner" dropCount={drops?.thinnerDrops} isCompact={isCompact} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  numeral: { alignItems: 'center' },
  digits: { width: 76, textAlign: 'center', marginBottom: -4 },
  colon: { gap: 12, marginHorizontal: 6, marginBottom: 12 },
  dot: { width: 9, height: 9, borderRadius: RADII.pill, backgroundColor: colors.outline },
  compactNumeral: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  compactDigits: { width: 44, textAlign: 'right', fontSize: 32, lineHeight: 42 },
  compactColon: { gap: 7, marginLeft: 10, marginRight: 2 },
  compactDot: { width: 5, height: 5 },
}));
