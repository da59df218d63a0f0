import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { IconCircle } from '@/components/common/IconCircle';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { RootScreenProps } from '@/components/navigation/routes';
import { describeRestoreError } from '@/utils/backup/describeError';

import { ErrorStep } from './ErrorStep';
import { ProgressStep } from './ProgressStep';
import { RestoreDetails } from './RestoreDetails';
import { RestoreIntroStep } from './RestoreIntroStep';
import { RestorePreviewStep } from './RestorePreviewStep';
import { StepLayout } from './StepLayout';
import { useRestore } from './useRestore';

export function RestoreScreen({ navigation }: RootScreenProps<'Restore'>): ReactNode {
  const { state, isRunning, progress, chooseFile, startRestore, cancelTask } = useRestore();

  function renderChooseButton(variant: 'primary' | 'secondary'): ReactNode {
    return (
      <Button
        label="Choose another file"
        variant={variant}
        isBusy={isRunning}
        onPress={chooseFile}
      />
    );
  }

  function renderStep(): ReactNode {
    if (progress !== undefined && state.step !== 'restoring') {
      return <ProgressStep title="Checking backup" progress={progress} onCancel={cancelTask} />;
    }

    switch (state.step) {
      case 'intro':
        return <RestoreIntroStep isPicking={isRunning} onChooseFile={chooseFile} />;
      case 'rejected':
        return (
          <ErrorStep text={describeRestoreError(state.error)}>
            {renderChooseButton('primary')}
          </ErrorStep>
        );
      case 'preview':
        return (
          <RestorePreviewStep
            openedBackup={state.openedBackup}
            secondaryAction={renderChooseButton('secondary')}
            onRestore={() => startRestore(state.openedBackup)}
            onDone={() => navigation.goBack()}
          />
        );
      case 'restoring':
        return <ProgressStep title="Restoring" progress={progress} onCancel={cancelTask} />;
      case 'interrupted':
        return (
          <ErrorStep text={describeRestoreError(state.error)}>
            {renderChooseButton('secondary')}
            <Button label="Continue" onPress={() => startRestore(state.openedBackup)} />
          </ErrorStep>
        );
      case 'restored':
        return (
          <StepLayout
            illustration={<IconCircle icon="check" color="success" />}
            title="Restore complete"
            message="The backup is now part of your journal."
            actions={
              <Button
                label="Open journal"
                onPress={() => navigation.popTo('Tabs', { screen: 'Journal' })}
              />
            }
          >
            <RestoreDetails manifest={state.backup} summary={state.summary} />
          </StepLayout>
        );
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Restore from a file" />
      {renderStep()}
    </Screen>
  );
}
