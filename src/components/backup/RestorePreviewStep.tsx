import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { IconCircle } from '@/components/common/IconCircle';
import type { OpenedBackup } from '@/utils/store/restoreThunks';

import { RestoreDetails } from './RestoreDetails';
import { StepLayout } from './StepLayout';

type RestorePreviewStepProps = {
  openedBackup: OpenedBackup;
  secondaryAction: ReactNode;
  onRestore: () => void;
  onDone: () => void;
};

export function RestorePreviewStep({
  openedBackup: { backup, preview },
  secondaryAction,
  onRestore,
  onDone,
}: RestorePreviewStepProps): ReactNode {
  const details = <RestoreDetails manifest={backup} summary={preview} />;

  if (preview.changeCount === 0) {
    return (
      <StepLayout
        illustration={<IconCircle icon="check-all" color="success" />}
        title="Nothing to restore"
        message="This backup has nothing to add to what is already here."
        actions={
          <>
            {secondaryAction}
            <Button label="Done" onPress={onDone} />
          </>
        }
      >
        {details}
      </StepLayout>
    );
  }
  return (
    <StepLayout
      illustration={<IconCircle icon="file-check-outline" color="onSurface" />}
      title="Ready to restore"
      message="The file is intact. What you edited since this backup stays as it is, and what you deleted comes back."
      actions={
        <>
          {secondaryAction}
          <Button label="Restore" onPress={onRestore} />
        </>
      }
    >
      {details}
    </StepLayout>
  );
}
