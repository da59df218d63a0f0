import type { ReactNode } from 'react';

import { useCalculatorForm } from '@/components/calculator/useCalculatorForm';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';

import { FlowImproverControl } from './FlowImproverControl';
import { MixingGuide } from './MixingGuide';

export function CalculatorGuideScreen(): ReactNode {
  const form = useCalculatorForm();

  return (
    <Screen>
      <ScreenHeader title="How to mix it" exit="close" />
      <MixingGuide mix={{ input: form.value.input, colors: [] }}>
        <FlowImproverControl {...form} />
      </MixingGuide>
    </Screen>
  );
}
