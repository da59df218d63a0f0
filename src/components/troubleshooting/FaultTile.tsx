import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/common/createThemedStyles';
import { Text } from '@/components/common/Text';
import { RADII } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';
import type { TroubleCard } from '@/utils/troubleshooting/troubleCard';

import { Illustration } from './illustrations/Illustration';

type FaultTileProps = { card: TroubleCard; onPress: () => void };

export function FaultTile({ card, onPress }: FaultTileProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable aria-label={`${card.title}, ${card.summary}`} onPress={onPress} style={styles.tile}>
      <Illustration faultId={card.id} variant="fault" />
      <View style={styles.caption}>
        <Text weight="semibold">{card.title}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {card.summary}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flexGrow: 1, padding: 8, borderRadius: RADII.card, backgroundColor: colors.surface },
  caption: { paddingTop: 8, paddingBottom: 4, paddingLeft: 4 },
}));
