import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { useAppSelector } from '@/components/common/storeHooks';
import type { LinkAction } from '@/components/common/TextLink';
import { SCREEN_PADDING } from '@/components/common/theme';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';

import { MixForm } from './MixForm';
import { ResultCard } from './ResultCard';
import { UndoToast } from './UndoToast';
import { useCalculatorForm } from './useCalculatorForm';

const MIN_FULL_RESULT_WINDOW_HEIGHT = 760;

function CalculatorResult(): ReactNode {
  const navigation = useAppNavigation();
  const form = useCalculatorForm();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isCompact = isKeyboardVisible || height / fontScale < MIN_FULL_RESULT_WINDOW_HEIGHT;
  const guideLink: LinkAction = useMemo(
    () => ({
      label: 'How to mix it',
      onPress: () => navigation.navigate('CalculatorGuide'),
    }),
    [navigation],
  );

  return <ResultCard {...form} isCompact={isCompact} link={guideLink} />;
}

function CalculatorForm(): ReactNode {
  // A loaded mix resets the form, which closes a paint picker that would cover the result.
  const loadCount = useAppSelector((state) => state.calculator.loadCount);
  return <MixForm key={loadCount} {...useCalculatorForm()} />;
}

/**
 * The fixed result over the scrolling form, followed by `children`. The result and the form each
 * subscribe to the store, so an edit does not re-render the layout around them.
 */
export function Calculator({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.calculator}>
      <View style={styles.result}>
        <CalculatorResult />
      </View>
      <ScreenScrollView contentContainerStyle={styles.form}>
        <CalculatorForm />
        {children}
      </ScreenScrollView>
      <UndoToast />
    </View>
  );
}

const styles = StyleSheet.create({
  calculator: { flex: 1 },
  result: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
  form: { flexGrow: 1, justifyContent: 'space-between', paddingTop: 4 },
});
