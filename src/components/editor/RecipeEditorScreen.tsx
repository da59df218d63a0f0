import { useState, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { FieldError } from '@/components/common/FieldError';
import { Screen } from '@/components/common/Screen';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { StorageFullBanner } from '@/components/common/StorageFullBanner';
import { useAppDispatch } from '@/components/common/storeHooks';
import { TextField } from '@/components/common/TextField';
import type { RootScreenProps } from '@/components/navigation/routes';
import { getDraftErrors } from '@/utils/recipes/validateDraft';
import { noticeShown } from '@/utils/store/noticeSlice';

import { AddToRecipeLink } from './AddToRecipeLink';
import { LayerSection } from './LayerSection';
import { PhotoSection } from './PhotoSection';
import { usePhotoImport } from './usePhotoImport';
import { useRecipeDraft } from './useRecipeDraft';

export function RecipeEditorScreen({
  navigation,
  route,
}: RootScreenProps<'RecipeEditor'>): ReactNode {
  const { draft: initialDraft, isRestored = false } = route.params;
  const isNewRecipe = !initialDraft.savedVersion;
  const dispatch = useAppDispatch();
  const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function closeAfterSave(): void {
    dispatch(noticeShown('Recipe saved'));
    if (isNewRecipe) navigation.popTo('Tabs', { screen: 'Journal' });
    else navigation.goBack();
  }

  const { draft, editDraft, saveStatus, saveChanges, discardChanges } = useRecipeDraft(
    initialDraft,
    closeAfterSave,
  );
  const photoImport = usePhotoImport({ draft, editDraft }, isRestored);
  const isImportingPhotos = photoImport.pendingCount > 0;
  const errors = getDraftErrors(draft);
  const prefilledLayer = isNewRecipe && !draft.hasChanges ? draft.layers[0] : undefined;

  function submitDraft(): void {
    setHasSubmitted(true);
    if (errors.name || errors.notes) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    else if (!errors.layers) void saveChanges();
  }

  return (
    <Screen>
      <ScreenHeader title={isNewRecipe ? 'New recipe' : 'Edit recipe'} exit="close" />
      <ScreenScrollView ref={scrollViewRef}>
        {isRestored && <Banner tone="info" title="Draft restored" message="It isn't saved yet." />}
        <TextField
          label="Name"
          value={draft.name}
          error={hasSubmitted || draft.name.trim() !== '' ? errors.name : undefined}
          onChangeText={(name) => editDraft((current) => ({ ...current, name }))}
        />
        <TextField
          label="Notes"
          multiline
          value={draft.notes}
          error={errors.notes}
          onChangeText={(notes) => editDraft((current) => ({ ...current, notes }))}
        />
        <PhotoSection draft={draft} editDraft={editDraft} {...photoImport} />
        <LayerSection draft={draft} editDraft={editDraft} scrollViewRef={scrollViewRef} />
        {prefilledLayer && <AddToRecipeLink input={prefilledLayer.input} />}
      </ScreenScrollView>
      <ScreenFooter>
        {hasSubmitted && errors.layers && <FieldError message={errors.layers} />}
        {saveStatus === 'failed' && <StorageFullBanner />}
        <Button
          label="Save recipe"
          isBusy={saveStatus === 'pending'}
          isDisabled={isImportingPhotos}
          onPress={submitDraft}
        />
      </ScreenFooter>
      <DiscardGuard
        hasChanges={(draft.hasChanges || isImportingPhotos) && saveStatus !== 'succeeded'}
        message="Your changes to this recipe aren't saved."
        onDiscard={discardChanges}
      />
    </Screen>
  );
}
