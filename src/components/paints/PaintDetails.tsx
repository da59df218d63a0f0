import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { createThemedStyles } from '@/components/common/createThemedStyles';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { Text } from '@/components/common/Text';
import { CHEMISTRY_LABELS, formatViscosity } from '@/utils/mix/formatMix';
import { SOURCE_KIND_LABELS, type Paint, type SourceKind } from '@/utils/paints/paint';
import { createDuplicateFormValues, type PaintFormValues } from '@/utils/paints/paintForm';

import { TuningBanner } from './TuningBanner';

const SOURCE_KIND_DESCRIPTIONS: Record<SourceKind, string> = {
  manufacturer: "Worked out from the maker's published ratio.",
  guide: 'Worked out from ratios in published hobby guides.',
  estimate: 'Estimated from similar paints. We found no reliable published ratio.',
};

type PropertyProps = PropsWithChildren<{ label: string; value: string }>;

function Property({ label, value, children }: PropertyProps): ReactNode {
  const styles = useStyles();

  return (
    <View accessible style={styles.property}>
      <Text variant="label" color="onSurfaceVariant">
        {label}
      </Text>
      <Text weight="medium">{value}</Text>
      {children && (
        <Text variant="caption" color="onSurfaceVariant">
          {children}
        </Text>
      )}
    </View>
  );
}

type PaintDetailsProps = {
  paint: Paint;
  onChoose: (paint: Paint) => void;
  onCreate: (initialValues: PaintFormValues) => void;
  onEdit: (paint: Paint) => void;
};

export function PaintDetails({ paint, onChoose, onCreate, onEdit }: PaintDetailsProps): ReactNode {
  return (
    <>
      <ScreenScrollView tabIndex={0}>
        <View>
          <Text color="onSurfaceVariant">{paint.brand}</Text>
          <Text role="heading" variant="title">
            {paint.line}
          </Text>
        </View>
        <TuningBanner paint={paint} />
        <Property label="Paint type" value={CHEMISTRY_LABELS[paint.chemistry]} />
        <Property label="Viscosity" value={formatViscosity(paint.viscosity)}>
          Around 1.00 sprays from the bottle. Higher needs more thinner.
        </Property>
        {paint.isBuiltIn && (
          <Property label="Source" value={SOURCE_KIND_LABELS[paint.sourceKind]}>
            {`${SOURCE_KIND_DESCRIPTIONS[paint.sourceKind]} Treat it as a starting point to test.`}
          </Property>
        )}
        {paint.isBuiltIn && paint.brandThinnerName && (
          <Property label="Brand thinner" value={paint.brandThinnerName} />
        )}
        {!paint.isBuiltIn && paint.note !== '' && <Property label="Note" value={paint.note} />}
      </ScreenScrollView>
      <ScreenFooter>
        <Columns>
          <Button
            variant="secondary"
            icon="content-copy"
            label="Duplicate"
            onPress={() => onCreate(createDuplicateFormValues(paint))}
          />
          {!paint.isBuiltIn && (
            <Button
              variant="secondary"
              icon="pencil-outline"
              label="Edit"
              onPress={() => onEdit(paint)}
            />
          )}
        </Columns>
        <Button label="Use this paint" onPress={() => onChoose(paint)} />
      </ScreenFooter>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  property: { gap: 2, paddingTop: 12, borderTopWidth: 1, borderColor: colors.surfaceVariant },
}));
