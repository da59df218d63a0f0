import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/common/createThemedStyles';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { RADII } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';
import type { FaultId } from '@/utils/troubleshooting/troubleCard';
import { getTroubleCard } from '@/utils/troubleshooting/troubleCardCatalog';

import { Illustration } from './illustrations/Illustration';

type RelatedFaultLinkProps = { faultId: FaultId; question: string; onPress: () => void };

export function RelatedFaultLink({ faultId, question, onPress }: RelatedFaultLinkProps): ReactNode {
  const styles = useStyles();
  const answer = `${getTroubleCard(faultId).title} needs the opposite fixes`;

  return (
    <Touchable aria-label={`${question} ${answer}`} onPress={onPress} style={styles.link}>
      <View style={styles.thumbnail}>
        <Illustration faultId={faultId} variant="fault" />
      </View>
      <View style={styles.text}>
        <Text variant="caption" weight="semibold">
          {question}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {answer}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="onSurfaceVariant" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 8,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  thumbnail: { width: 88 },
  text: { flex: 1 },
}));
