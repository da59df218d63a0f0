import { use, useEffect } from 'react';

import { useAppDispatch } from '@/components/common/storeHooks';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { HasOpenedLinkContext } from '@/components/navigation/useMixLinks';
import { ignoreRejection } from '@/utils/services/ignoreRejection';
import { findUnsavedDraft } from '@/utils/store/draftThunks';

/** Reopens the editor at launch if the process ended with an unsaved draft. */
export function useDraftRecovery(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const hasOpenedLinkRef = use(HasOpenedLinkContext);

  useEffect(() => {
    async function reopenDraft(): Promise<void> {
      const draft = await dispatch(findUnsavedDraft());
      if (!draft) return;

      navigation.push('RecipeEditor', { draft, isRestored: true });
      // The editor must not cover the calculator that a link opened during the read.
      if (hasOpenedLinkRef.current) navigation.push('StackedCalculator');
    }

    // After a failed read, the draft stays in storage for the next launch.
    void ignoreRejection(reopenDraft());
  }, [dispatch, hasOpenedLinkRef, navigation]);
}
