import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type DimensionValue } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { TabHeader } from '@/components/common/TabHeader';
import { Text } from '@/components/common/Text';
import { MAX_CONTENT_WIDTH } from '@/components/common/theme';
import type { TroubleshootingStackParamList } from '@/components/navigation/routes';
import { TROUBLE_CARDS } from '@/utils/troubleshooting/troubleCardCatalog';

import { FaultTile } from './FaultTile';

/** Fits "Spiderwebbing", the longest word of a title, at a font scale of 1. */
const MIN_COLUMN_WIDTH = 160;

function getColumnWidth(windowWidth: number, fontScale: number): DimensionValue {
  const columnCount = Math.min(windowWidth, MAX_CONTENT_WIDTH) / (MIN_COLUMN_WIDTH * fontScale);
  if (columnCount >= 3) return '33.3%';
  return columnCount >= 2 ? '50%' : '100%';
}

type FaultListScreenProps = NativeStackScreenProps<TroubleshootingStackParamList, 'FaultList'>;

export function FaultListScreen({ navigation }: FaultListScreenProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { width: getColumnWidth(width, fontScale) }];

  return (
    <Screen>
      <TabHeader title="Troubleshooting" />
      <ScreenScrollView>
        <Text color="onSurfaceVariant">Which one looks like your spray?</Text>
        <View style={styles.grid}>
          {TROUBLE_CARDS.map((card) => (
            <View key={card.id} style={cellStyle}>
              <FaultTile
                card={card}
                onPress={() => navigation.navigate('FaultCard', { cardId: card.id })}
              />
            </View>
          ))}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { padding: 4 },
});
