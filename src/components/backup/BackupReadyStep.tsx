import type { ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { IconCircle } from '@/components/common/IconCircle';
import { formatOmissions, formatPhotoCount } from '@/utils/backup/formatBackup';
import type { CreatedBackup } from '@/utils/store/backupThunks';
import { formatByteCount } from '@/utils/text/formatByteCount';
import { formatCount } from '@/utils/text/formatCount';

import { BackupContents } from './BackupContents';
import { StepLayout } from './StepLayout';

export type ShareStatus = 'open' | 'closed' | 'failed';

type BackupReadyStepProps = {
  backup: CreatedBackup;
  shareStatus: ShareStatus;
  onShare: () => void;
  onDone: () => void;
};

export function BackupReadyStep({
  backup,
  shareStatus,
  onShare,
  onDone,
}: BackupReadyStepProps): ReactNode {
  const { fileName, byteCount, recipeCount, manifest } = backup;
  const omissions = formatOmissions(manifest);
  const hasShareFailed = shareStatus === 'failed';

  return (
    <StepLayout
      illustration={<IconCircle icon="check" color="success" />}
      title="Backup ready"
      message={`Keep “${fileName}” somewhere other than this device. If you haven't saved it yet, share it again.`}
      actions={
        <>
          {hasShareFailed && (
            <Banner title="Couldn't share the file" message="The backup isn't saved yet." />
          )}
          <Button
            label="Share again"
            icon="export-variant"
            variant={hasShareFailed ? 'primary' : 'secondary'}
            isBusy={shareStatus === 'open'}
            onPress={onShare}
          />
          {!hasShareFailed && <Button label="Done" onPress={onDone} />}
        </>
      }
    >
      {omissions && (
        <Banner title="Not everything is included" message={`${omissions} couldn't be read.`} />
      )}
      <BackupContents
        title="In this backup"
        sizeText={formatByteCount(byteCount)}
        recipesText={`${formatCount(recipeCount, 'recipe')} · ${formatPhotoCount(manifest)}`}
        customPaintCount={manifest.customPaints.length}
        tuningCount={manifest.tunings.length}
      />
    </StepLayout>
  );
}
