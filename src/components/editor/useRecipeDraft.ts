import { useCallback, useState } from 'react';

import { useAppDispatch } from '@/components/common/storeHooks';
import { useSubmitOnce, type SubmitStatus } from '@/components/common/useSubmitOnce';
import type { DraftUpdate } from '@/utils/recipes/editDraft';
import type { RecipeDraft } from '@/utils/recipes/recipeDraft';
import { discardDraft, saveRecipe } from '@/utils/store/draftThunks';

import { useDraftAutosave } from './useDraftAutosave';

export type DraftProps = { draft: RecipeDraft; editDraft: (update: DraftUpdate) => void };

type RecipeDraftState = DraftProps & {
  saveStatus: SubmitStatus;
  saveChanges: () => Promise<void>;
  discardChanges: () => void;
};

export function useRecipeDraft(initialDraft: RecipeDraft, onSaved: () => void): RecipeDraftState {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState(initialDraft);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const { status: saveStatus, submitWrite } = useSubmitOnce(onSaved);
  const isEditing = !isDiscarded && (saveStatus === 'idle' || saveStatus === 'failed');
  useDraftAutosave(draft, isEditing && draft.hasChanges);

  const editDraft = useCallback(
    (update: DraftUpdate) =>
      setDraft((current) => {
        const nextDraft = update(current);
        return nextDraft === current ? current : { ...nextDraft, hasChanges: true };
      }),
    [],
  );

  return {
    draft,
    editDraft,
    saveStatus,
    saveChanges: () => submitWrite(() => dispatch(saveRecipe(draft))),
    discardChanges() {
      setIsDiscarded(true);
      // A pending save is about to commit the photo files that a discard would delete.
      if (isEditing) void dispatch(discardDraft(draft));
    },
  };
}
