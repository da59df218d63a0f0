import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Button } from '@/components/common/Button';
import { DeleteButton } from '@/components/common/DeleteButton';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { Screen } from '@/components/common/Screen';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { StorageFullBanner } from '@/components/common/StorageFullBanner';
import { useAppDispatch, useAppStore } from '@/components/common/storeHooks';
import { useSubmitOnce } from '@/components/common/useSubmitOnce';
import type { RootScreenProps } from '@/components/navigation/routes';
import { formatPaintName } from '@/utils/mix/formatMix';
import { paintFormSchema } from '@/utils/paints/paintForm';
import { selectPaint } from '@/utils/store/paintsSlice';
import { deleteCustomPaint, saveCustomPaint } from '@/utils/store/paintThunks';
import { parseValue } from '@/utils/text/parseValue';

import { PaintForm } from './PaintForm';

export function PaintEditorScreen({
  navigation,
  route,
}: RootScreenProps<'PaintEditor'>): ReactNode {
  const { paintId, initialValues } = route.params;
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [isNewPaint] = useState(() => !selectPaint(store.getState(), paintId));
  const [values, setValues] = useState(initialValues);
  const { status, submitWrite } = useSubmitOnce(navigation.goBack);
  const validForm = parseValue(paintFormSchema, values);

  function savePaint(): void {
    if (validForm) void submitWrite(() => dispatch(saveCustomPaint(paintId, validForm)));
  }

  function deletePaint(): void {
    void submitWrite(() => dispatch(deleteCustomPaint(paintId)));
  }

  return (
    <Screen>
      <ScreenHeader title={isNewPaint ? 'New paint' : 'Edit paint'} exit="close">
        {!isNewPaint && (
          <DeleteButton
            label="Delete paint"
            title={`Delete ${formatPaintName(initialValues)}?`}
            message="Recipes that use this paint keep their drops. This can't be undone."
            onDelete={deletePaint}
          />
        )}
      </ScreenHeader>
      <ScreenScrollView>
        <PaintForm values={values} onChange={setValues} />
      </ScreenScrollView>
      <ScreenFooter>
        {status === 'failed' && <StorageFullBanner />}
        <Button label="Save paint" isDisabled={!validForm} onPress={savePaint} />
      </ScreenFooter>
      <DiscardGuard
        hasChanges={status !== 'succeeded' && !shallowEqual(values, initialValues)}
        message="Your changes to this paint aren't saved."
      />
    </Screen>
  );
}
