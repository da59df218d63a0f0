import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { Logo } from '@/components/common/Logo';
import { Screen } from '@/components/common/Screen';
import { useAppSelector, useAppStore } from '@/components/common/storeHooks';
import { TabHeader } from '@/components/common/TabHeader';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { findInvalidField } from '@/utils/mix/mixFormValue';
import { createDraftFromMix } from '@/utils/recipes/recipeDraft';
import { selectMixForm, selectMixInput } from '@/utils/store/calculatorSlice';

import { Calculator } from './Calculator';
import { RememberMixButton } from './RememberMixButton';

export function CalculatorScreen(): ReactNode {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const invalidField = useAppSelector((state) => findInvalidField(selectMixForm(state)));

  function openTroubleshooting(): void {
    navigation.navigate('Tabs', {
      screen: 'Troubleshooting',
      params: { screen: 'FaultList', pop: true },
    });
  }

  function openRecipeEditor(): void {
    const draft = createDraftFromMix(selectMixInput(store.getState()));
    navigation.navigate('RecipeEditor', { draft });
  }

  return (
    <Screen>
      <TabHeader title="Skimdrop" logo={<Logo size={28} />}>
        <RememberMixButton onSaveAsRecipe={openRecipeEditor} />
      </TabHeader>
      <Calculator>
        <Columns minColumnWidth={160}>
          <Button variant="secondary" label="Having problems?" onPress={openTroubleshooting} />
          <Button
            label="Save as recipe"
            isDisabled={invalidField !== undefined}
            onPress={openRecipeEditor}
          />
        </Columns>
      </Calculator>
    </Screen>
  );
}
