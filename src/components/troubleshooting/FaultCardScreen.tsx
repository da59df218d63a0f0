import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import type { TroubleshootingStackParamList } from '@/components/navigation/routes';
import { getTroubleCard } from '@/utils/troubleshooting/troubleCardCatalog';

import { FaultComparison } from './FaultComparison';
import { FixSection } from './FixSection';
import { RelatedFaultLink } from './RelatedFaultLink';
import { TextListSection } from './TextListSection';

type FaultCardScreenProps = NativeStackScreenProps<TroubleshootingStackParamList, 'FaultCard'>;

export function FaultCardScreen({ navigation, route }: FaultCardScreenProps): ReactNode {
  const card = getTroubleCard(route.params.cardId);
  const { relatedFault } = card;

  return (
    <Screen>
      <ScreenHeader title={card.title} />
      <ScreenScrollView>
        <FaultComparison card={card} />
        <TextListSection title="Symptoms" items={card.symptoms} />
        {relatedFault && (
          <RelatedFaultLink
            faultId={relatedFault.id}
            question={relatedFault.question}
            onPress={() => navigation.replace('FaultCard', { cardId: relatedFault.id })}
          />
        )}
        <TextListSection title="Causes" items={card.causes} />
        <FixSection fixes={card.fixes} />
      </ScreenScrollView>
    </Screen>
  );
}
