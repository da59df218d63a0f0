import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Section';
import { useAppDispatch, useAppSelector, useSetting } from '@/components/common/storeHooks';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import type { Adjustment } from '@/utils/mix/applyAdjustment';
import { formatPaintName } from '@/utils/mix/formatMix';
import type { MixFormValue } from '@/utils/mix/mixFormValue';
import { mixLoaded, selectMixForm } from '@/utils/store/calculatorSlice';
import { previewFix } from '@/utils/troubleshooting/previewFix';
import type { Fix } from '@/utils/troubleshooting/troubleCard';

import { FixCard } from './FixCard';

type AdjustmentFixProps = { title: string; adjustment: Adjustment; form: MixFormValue };

function AdjustmentFix({ title, adjustment, form }: AdjustmentFixProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { lines, outcome } = previewFix(form, adjustment, useSetting('pressureUnit'));

  function applyFix(): void {
    if (!outcome) return;
    dispatch(mixLoaded(outcome));
    navigation.navigate('Tabs', { screen: 'Calculator' });
  }

  return (
    <FixCard title={title} lines={lines}>
      <Button
        label="Apply"
        accessibleName={`Apply: ${title}`}
        isDisabled={!outcome}
        onPress={applyFix}
      />
    </FixCard>
  );
}

type FixSectionProps = { fixes: readonly Fix[] };

export function FixSection({ fixes }: FixSectionProps): ReactNode {
  // The card stays mounted behind the calculator, where a slider drag must not re-render it.
  const isFocused = useIsFocused();
  const form = useAppSelector(selectMixForm, (previous, next) => !isFocused || previous === next);
  const hasAdjustment = fixes.some(({ adjust }) => adjust);
  const paintName = formatPaintName(form.input.paintSnapshot);

  return (
    <Section title="Fixes" detail={hasAdjustment ? `for ${paintName}` : undefined}>
      {fixes.map(({ text, detail, adjust }) =>
        adjust ? (
          <AdjustmentFix key={text} title={text} adjustment={adjust} form={form} />
        ) : (
          <FixCard key={text} title={text} lines={detail ? [detail] : []} />
        ),
      )}
    </Section>
  );
}
