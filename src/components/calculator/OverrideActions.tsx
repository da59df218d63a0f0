import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/common/createThemedStyles';
import { useAppDispatch, useAppSelector } from '@/components/common/storeHooks';
import { Text } from '@/components/common/Text';
import { TextLink, type LinkAction } from '@/components/common/TextLink';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { formatPaintName } from '@/utils/mix/formatMix';
import type { MixInput } from '@/utils/mix/mixInput';
import { RATIO_RANGE } from '@/utils/mix/ranges';
import type { Paint } from '@/utils/paints/paint';
import { canTuneMix } from '@/utils/paints/tuneMix';
import { createDraftFromMix } from '@/utils/recipes/recipeDraft';
import { noticeShown, STORAGE_FULL_NOTICE } from '@/utils/store/noticeSlice';
import { selectPaint } from '@/utils/store/paintsSlice';
import { saveTuning } from '@/utils/store/paintThunks';

type OverrideActionsProps = { input: MixInput; guideLink: LinkAction };

export function OverrideActions({ input, guideLink }: OverrideActionsProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const selectedPaint = useAppSelector((state) => selectPaint(state, input.paintId));
  const canTune = canTuneMix(input);

  async function rememberMix(paint: Paint): Promise<void> {
    try {
      await dispatch(saveTuning(paint));
      dispatch(noticeShown(`${formatPaintName(paint)} now starts from your mix.`));
    } catch {
      dispatch(noticeShown(STORAGE_FULL_NOTICE));
    }
  }

  return (
    <View style={styles.actions}>
      {!canTune && (
        <Text variant="caption" color="onSurfaceVariant" style={styles.explanation}>
          {`The calculator stops at 1 : ${RATIO_RANGE.max}, so it can't remember a thinner mix. A recipe can.`}
        </Text>
      )}
      <View style={styles.links}>
        <TextLink {...guideLink} />
        {canTune && selectedPaint && (
          <TextLink
            label="Remember this mix"
            color="success"
            onPress={() => rememberMix(selectedPaint)}
          />
        )}
        {!canTune && (
          <TextLink
            label="Save it as a recipe"
            onPress={() => navigation.push('RecipeEditor', { draft: createDraftFromMix(input) })}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: {
    marginTop: 4,
    marginBottom: -8,
    borderTopWidth: 1,
    borderColor: colors.surfaceVariant,
  },
  explanation: { marginTop: 10, marginBottom: -4 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16 },
}));
