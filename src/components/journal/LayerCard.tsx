import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { DropRatio } from '@/components/common/DropRatio';
import { getMeterLevelColor, MeterBar } from '@/components/common/MeterBar';
import { Swatch } from '@/components/common/Swatch';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { calculateMix } from '@/utils/mix/calculateMix';
import { formatDrops, METER_LEVEL_LABELS } from '@/utils/mix/formatMix';
import { formatLayerTitle, needsColorList, STAGE_LABELS } from '@/utils/recipes/formatLayer';
import { getColorDrops } from '@/utils/recipes/getColorDrops';
import type { Layer } from '@/utils/recipes/recipe';

import { ColorDropList } from './ColorDropList';
import { LayerSetup } from './LayerSetup';

type LayerCardProps = { layer: Layer; layerNumber: number; onLoad: () => void };

export function LayerCard({ layer, layerNumber, onLoad }: LayerCardProps): ReactNode {
  const { stage, colors, input } = layer;
  const result = calculateMix(input);
  const title = formatLayerTitle(layer);

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="heading"
        aria-label={`Layer ${layerNumber}, ${STAGE_LABELS[stage]}, ${title}, ${formatDrops(result)}`}
        style={styles.header}
      >
        <Swatch colors={colors} size={36} />
        <View style={styles.title}>
          <Text variant="label" color="onSurfaceVariant">
            {`${layerNumber} · ${STAGE_LABELS[stage]}`}
          </Text>
          <Text weight="semibold">{title}</Text>
        </View>
        <View style={styles.drops}>
          <DropRatio drops={result} variant="title" />
          <Text variant="label" color="onSurfaceVariant" maxFontScale={1.3}>
            paint : thinner
          </Text>
        </View>
      </View>
      {needsColorList(layer) && (
        <ColorDropList colorDrops={getColorDrops(colors, result.paintDrops)} />
      )}
      <LayerSetup input={input} layerTitle={title} />
      <View style={styles.footer}>
        <View style={styles.meter}>
          <MeterBar mixIndex={result.mixIndex} />
        </View>
        <Text variant="label" color={getMeterLevelColor(result.meterLevel)} style={styles.level}>
          {METER_LEVEL_LABELS[result.meterLevel]}
        </Text>
        <TextLink
          label="Load into calculator"
          accessibleName={`Load into calculator, layer ${layerNumber}`}
          onPress={onLoad}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 12, paddingBottom: 4 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  drops: { alignItems: 'flex-end' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    marginTop: -8,
  },
  meter: { flexGrow: 1, width: 44, maxWidth: 84 },
  level: { marginRight: 'auto' },
});
