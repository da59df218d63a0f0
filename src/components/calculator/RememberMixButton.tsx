import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { createThemedStyles } from '@/components/common/createThemedStyles';
import { useAppDispatch, useAppSelector } from '@/components/common/storeHooks';
import { Text } from '@/components/common/Text';
import { RADII, TOUCH_TARGET } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';
import { formatPaintName } from '@/utils/mix/formatMix';
import { RATIO_RANGE } from '@/utils/mix/ranges';
import type { Paint } from '@/utils/paints/paint';
import { canTuneMix } from '@/utils/paints/tuneMix';
import { selectOverriddenInput } from '@/utils/store/calculatorSlice';
import { noticeShown, STORAGE_FULL_NOTICE } from '@/utils/store/noticeSlice';
import { selectPaint } from '@/utils/store/paintsSlice';
import { saveTuning } from '@/utils/store/paintThunks';

const MIN_FULL_LABEL_WINDOW_WIDTH = 350;

type RememberMixButtonProps = { onSaveAsRecipe: () => void };

/** Appears during an override. It sits in the header, where that moves no control. */
export function RememberMixButton({ onSaveAsRecipe }: RememberMixButtonProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { width, fontScale } = useWindowDimensions();
  const input = useAppSelector(selectOverriddenInput);
  const selectedPaint = useAppSelector((state) => input && selectPaint(state, input.paintId));
  const [isExplainingLimit, setIsExplainingLimit] = useState(false);
  if (!input || !selectedPaint) return null;

  async function rememberMix(paint: Paint): Promise<void> {
    try {
      await dispatch(saveTuning(paint));
      dispatch(noticeShown(`${formatPaintName(paint)} now starts from your mix.`));
    } catch {
      dispatch(noticeShown(STORAGE_FULL_NOTICE));
    }
  }

  return (
    <>
      <Touchable
        aria-label="Remember mix"
        onPress={() =>
          canTuneMix(input) ? rememberMix(selectedPaint) : setIsExplainingLimit(true)
        }
        style={styles.button}
      >
        <View style={styles.pill}>
          <Text variant="label" weight="semibold" color="onPrimary" maxFontScale={1.3}>
            {width / fontScale < MIN_FULL_LABEL_WINDOW_WIDTH ? 'Remember' : 'Remember mix'}
          </Text>
        </View>
      </Touchable>
      {isExplainingLimit && (
        <ConfirmDialog
          title="Too thin to remember"
          message={`The calculator goes up to 1 : ${RATIO_RANGE.max}, so it can't start from a thinner mix. A recipe keeps these exact drops.`}
          confirmLabel="Save a recipe"
          confirmVariant="primary"
          onConfirm={() => {
            setIsExplainingLimit(false);
            onSaveAsRecipe();
          }}
          onCancel={() => setIsExplainingLimit(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.success,
  },
}));
