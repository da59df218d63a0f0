import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Stepper } from '@/components/common/Stepper';
import { Swatch } from '@/components/common/Swatch';
import { Text } from '@/components/common/Text';
import { TOUCH_TARGET } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';
import { COLOR_PARTS_RANGE, type LayerColor } from '@/utils/recipes/recipe';
import { formatCount } from '@/utils/text/formatCount';

type ColorRowProps = {
  color: LayerColor;
  dropCount: number;
  showsParts: boolean;
  onEdit: () => void;
  onChangeParts: (parts: number) => void;
};

export function ColorRow({
  color,
  dropCount,
  showsParts,
  onEdit,
  onChangeParts,
}: ColorRowProps): ReactNode {
  const dropsText = formatCount(dropCount, 'drop');
  const partsText = formatCount(color.parts, 'part');

  return (
    <Card style={styles.row}>
      <Touchable
        aria-label={`Edit ${color.name}, ${dropsText}`}
        onPress={onEdit}
        style={styles.color}
      >
        <Swatch colors={[color]} size={28} />
        <View style={styles.text}>
          <Text weight="medium" numberOfLines={1}>
            {color.name}
          </Text>
          <Text variant="label" color="paint">
            {dropsText}
          </Text>
        </View>
      </Touchable>
      {showsParts && (
        <Stepper
          label={`Parts of ${color.name}`}
          value={color.parts}
          valueText={partsText}
          range={COLOR_PARTS_RANGE}
          onChange={onChangeParts}
        >
          <Text variant="label" align="center" maxFontScale={1.15} style={styles.parts}>
            {partsText}
          </Text>
        </Stepper>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 4 },
  color: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 8,
  },
  text: { flex: 1 },
  parts: { width: 56 },
});
