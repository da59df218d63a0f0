import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AirbrushCup } from '@/components/common/AirbrushCup';
import { Text } from '@/components/common/Text';
import type { LinkAction } from '@/components/common/TextLink';
import { TOUCH_TARGET } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';
import type { DropCounts } from '@/utils/mix/formatMix';

type ResultCupProps = { drops?: DropCounts; link?: LinkAction; isCompact: boolean };

/** `link` appears under the cup, or instead of it in a compact card, at the same total height. */
export const ResultCup = memo(function ResultCup({
  drops,
  link,
  isCompact,
}: ResultCupProps): ReactNode {
  return (
    <View style={isCompact ? styles.compactFrame : styles.frame}>
      {isCompact ? (
        !link && <AirbrushCup width={52} drops={drops} />
      ) : (
        <AirbrushCup width={link ? 76 : 96} drops={drops} />
      )}
      {link && (
        <Touchable onPress={link.onPress} style={[styles.link, isCompact && styles.compactLink]}>
          <Text
            variant="label"
            weight="regular"
            align="center"
            maxFontScale={1.15}
            style={styles.label}
          >
            {link.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { width: 96, height: 80, alignItems: 'flex-end' },
  compactFrame: { width: 52, height: TOUCH_TARGET },
  link: { position: 'absolute', inset: 0, alignItems: 'flex-end', justifyContent: 'flex-end' },
  compactLink: { justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
