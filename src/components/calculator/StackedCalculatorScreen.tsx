import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { RootScreenProps } from '@/components/navigation/routes';

import { Calculator } from './Calculator';

/** Shows the calculator over a screen with unfinished work, which the Calculator tab would close. */
export function StackedCalculatorScreen({
  navigation,
}: RootScreenProps<'StackedCalculator'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Calculator" />
      <Calculator />
      <ScreenFooter>
        <Button label="Back to where you were" onPress={navigation.goBack} />
      </ScreenFooter>
    </Screen>
  );
}
