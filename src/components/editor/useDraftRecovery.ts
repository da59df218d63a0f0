import { useEffect } from 'react';

import { useAppDispatch } from '@/components/common/storeHooks';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { ignoreRejection } from '@/utils/services/ignoreRejection';
import { findUnsavedDraft } from '@/utils/store/draftThunks';

/** Reopens the editor at launch if the process ended with an unsaved draft. */
export function useDraftRecovery(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  useEffect(() => {
    async function reopenDraft(): Promise<void> {
      const draft = await dispatch(findUnsavedDraft());
      if (draft) navigation.push('RecipeEditor', { draft, isRestored: true });
    }

    // After a failed read, the draft stays in storage for the next launch.
    void ignoreRejection(reopenDraft());
  }, [dispatch, navigation]);
}
