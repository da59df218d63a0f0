import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@/components/common/storeHooks';
import type { RecipeDraft } from '@/utils/recipes/recipeDraft';
import { ignoreRejection } from '@/utils/services/ignoreRejection';
import { writeDraft } from '@/utils/store/draftThunks';

const AUTOSAVE_DELAY_MS = 300;

/** Writes `draft` after each pause in editing, and at once when the app leaves the foreground. */
export function useDraftAutosave(draft: RecipeDraft, isEnabled: boolean): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!isEnabled) return;

    // The form still holds the draft after a failed write, and Save reports a full storage.
    function autosaveDraft(): void {
      void ignoreRejection(dispatch(writeDraft(draft)));
    }

    const timeout = setTimeout(autosaveDraft, AUTOSAVE_DELAY_MS);
    const subscription = AppState.addEventListener('change', autosaveDraft);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [dispatch, draft, isEnabled]);
}
