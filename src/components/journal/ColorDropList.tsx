import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Swatch } from '@/components/common/Swatch';
import { Text } from '@/components/common/Text';
import { getMissingDropsWarning, type ColorDrops } from '@/utils/recipes/getColorDrops';
import { formatCount } from '@/utils/text/formatCount';

type ColorDropListProps = { colorDrops: readonly ColorDrops[] };

export function ColorDropList({ colorDrops }: ColorDropListProps): ReactNode {
  const warning = getMissingDropsWarning(colorDrops);

  return (
    <View style={styles.list}>
      {colorDrops.map((color, index) => (
        <View key={index} accessible style={styles.row}>
          <Swatch colors={[color]} size={16} />
          <Text variant="caption" style={styles.name}>
            {color.name}
          </Text>
          <Text variant="caption" weight="medium" color="paint">
            {formatCount(color.dropCount, 'drop')}
          </Text>
        </View>
      ))}
      {warning && <Banner message={warning} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1, minWidth: 0 },
});
