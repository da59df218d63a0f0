import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { useAppSelector } from '@/components/common/storeHooks';
import { Text } from '@/components/common/Text';
import { SCREEN_PADDING } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';
import { CHEMISTRY_LABELS, formatPaintName, formatViscosity } from '@/utils/mix/formatMix';
import { SOURCE_KIND_LABELS, type Paint } from '@/utils/paints/paint';
import { selectTuning } from '@/utils/store/paintsSlice';

import { ViscosityGauge } from './ViscosityGauge';

type PaintRowProps = {
  paint: Paint;
  showsBrand: boolean;
  isSelected: boolean;
  onChoose: (paint: Paint) => void;
  onShowDetails: (paint: Paint) => void;
};

export function PaintRow({
  paint,
  showsBrand,
  isSelected,
  onChoose,
  onShowDetails,
}: PaintRowProps): ReactNode {
  const tuning = useAppSelector((state) => selectTuning(state, paint));
  const name = formatPaintName(paint);
  const chemistry = CHEMISTRY_LABELS[paint.chemistry];
  const summary = paint.isBuiltIn
    ? `${chemistry} · ${SOURCE_KIND_LABELS[paint.sourceKind]}`
    : chemistry;
  const thinnerName = paint.isBuiltIn ? paint.brandThinnerName : undefined;
  const accessibleNameParts = [
    name,
    isSelected && 'selected',
    !paint.isBuiltIn && 'Custom',
    tuning && 'Tuned',
    summary,
    `viscosity ${formatViscosity(paint.viscosity)}`,
    thinnerName,
  ];

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={accessibleNameParts.filter(Boolean).join(', ')}
        onPress={() => onChoose(paint)}
        style={styles.choice}
      >
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <Text weight="medium" style={styles.title}>
              {showsBrand ? name : paint.line}
            </Text>
            {!paint.isBuiltIn && <Badge label="Custom" />}
            {tuning && <Badge label="Tuned" color="success" />}
            {isSelected && <Icon name="check-circle" size={18} color="success" />}
          </View>
          <Text variant="caption" color="onSurfaceVariant">
            {summary}
          </Text>
          {thinnerName && (
            <Text variant="label" weight="regular" color="thinner">
              {thinnerName}
            </Text>
          )}
        </View>
        <ViscosityGauge viscosity={paint.viscosity} />
      </Touchable>
      <IconButton
        icon="information-outline"
        label={`Details of ${name}`}
        color="onSurfaceVariant"
        onPress={() => onShowDetails(paint)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: SCREEN_PADDING,
    paddingVertical: 8,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  title: { maxWidth: '100%' },
});
