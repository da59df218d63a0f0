import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useAppDispatch } from '@/components/common/storeHooks';
import type { RootScreenProps } from '@/components/navigation/routes';
import { convertToBackupError, type BackupError } from '@/utils/backup/BackupError';
import { describeBackupError } from '@/utils/backup/describeError';
import { createBackup, shareBackup, type CreatedBackup } from '@/utils/store/backupThunks';

import { BackupIntroStep } from './BackupIntroStep';
import { BackupReadyStep, type ShareStatus } from './BackupReadyStep';
import { ErrorStep } from './ErrorStep';
import { ProgressStep } from './ProgressStep';
import { useBackupTask } from './useBackupTask';

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>): ReactNode {
  const dispatch = useAppDispatch();
  const { isRunning, progress, runTask, cancelTask } = useBackupTask();
  const [backup, setBackup] = useState<CreatedBackup>();
  const [error, setError] = useState<BackupError>();
  const [shareStatus, setShareStatus] = useState<ShareStatus>('closed');

  function openShareSheet(createdBackup: CreatedBackup): void {
    setShareStatus('open');
    dispatch(shareBackup(createdBackup))
      .then(() => setShareStatus('closed'))
      .catch(() => setShareStatus('failed'));
  }

  function startBackup(): void {
    void runTask(async (control) => {
      try {
        const createdBackup = await dispatch(createBackup(control));
        setBackup(createdBackup);
        openShareSheet(createdBackup);
      } catch (cause) {
        setError(convertToBackupError(cause, 'storageFull'));
      }
    });
  }

  function renderStep(): ReactNode {
    if (isRunning) {
      return <ProgressStep title="Creating backup" progress={progress} onCancel={cancelTask} />;
    }
    if (backup) {
      return (
        <BackupReadyStep
          backup={backup}
          shareStatus={shareStatus}
          onShare={() => openShareSheet(backup)}
          onDone={() => navigation.goBack()}
        />
      );
    }
    if (error && error.code !== 'canceled') {
      return (
        <ErrorStep text={describeBackupError(error)}>
          <Button label="Try again" onPress={startBackup} />
        </ErrorStep>
      );
    }
    return <BackupIntroStep onCreate={startBackup} />;
  }

  return (
    <Screen>
      <ScreenHeader title="Back up to a file" />
      {renderStep()}
    </Screen>
  );
}
