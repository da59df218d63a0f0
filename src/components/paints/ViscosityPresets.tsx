import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { createThemedStyles } from '@/components/common/createThemedStyles';
import { DropIcon } from '@/components/common/DropIcon';
import { Text } from '@/components/common/Text';
import { RADII } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';

const PRESETS = [
  { label: 'Ink', viscosityText: '0.85', iconHeight: 13 },
  { label: 'Air paint', viscosityText: '1.05', iconHeight: 16 },
  { label: 'Brush', viscosityText: '2.00', iconHeight: 19 },
  { label: 'Tube', viscosityText: '3.00', iconHeight: 22 },
];

type ViscosityPresetsProps = { value: string; onChange: (viscosityText: string) => void };

export function ViscosityPresets({ value, onChange }: ViscosityPresetsProps): ReactNode {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <Text weight="semibold" style={styles.title}>
        Not sure? Start from a similar paint
      </Text>
      <Columns minColumnWidth={58}>
        {PRESETS.map(({ label, viscosityText, iconHeight }) => (
          <Touchable
            key={label}
            aria-label={`${label}, viscosity ${viscosityText}`}
            onPress={() => onChange(viscosityText)}
            style={[styles.preset, value === viscosityText && styles.selectedPreset]}
          >
            <View style={styles.icon}>
              <DropIcon height={iconHeight} color="paint" />
            </View>
            <Text variant="caption" numberOfLines={1}>
              {label}
            </Text>
            <Text variant="label" color="onSurfaceVariant">
              {viscosityText}
            </Text>
          </Touchable>
        ))}
      </Columns>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 8, padding: 12 },
  title: { paddingHorizontal: 4 },
  preset: {
    alignItems: 'center',
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  selectedPreset: { borderColor: colors.primary },
  icon: { height: 26, justifyContent: 'flex-end', marginBottom: 6 },
}));
