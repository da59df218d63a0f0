import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DropIcon } from '@/components/common/DropIcon';
import type { ColorRole } from '@/utils/brand/colors';

const GROUP_SIZE = 5;

type DropTallyProps = { dropCount: number; color: ColorRole };

export function DropTally({ dropCount, color }: DropTallyProps): ReactNode {
  const groupSizes = Array.from({ length: Math.ceil(dropCount / GROUP_SIZE) }, (_, index) =>
    Math.min(GROUP_SIZE, dropCount - index * GROUP_SIZE),
  );

  return (
    <View style={styles.groups}>
      {groupSizes.map((groupSize, groupIndex) => (
        <View key={groupIndex} testID="drop-group" style={styles.group}>
          {Array.from({ length: groupSize }, (_, index) => (
            <DropIcon key={index} height={20} color={color} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, rowGap: 12 },
  group: { flexDirection: 'row', gap: 6 },
});
