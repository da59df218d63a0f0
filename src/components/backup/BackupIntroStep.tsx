import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { IconCircle } from '@/components/common/IconCircle';
import { useAppDispatch, useAppSelector } from '@/components/common/storeHooks';
import { ignoreRejection } from '@/utils/services/ignoreRejection';
import { measureStorage, type StorageUsage } from '@/utils/store/measureStorage';
import { selectCustomPaints, selectTunings } from '@/utils/store/paintsSlice';
import { formatByteCount } from '@/utils/text/formatByteCount';
import { formatCount } from '@/utils/text/formatCount';

import { BackupContents } from './BackupContents';
import { StepLayout } from './StepLayout';

type BackupIntroStepProps = { onCreate: () => void };

export function BackupIntroStep({ onCreate }: BackupIntroStepProps): ReactNode {
  const dispatch = useAppDispatch();
  const customPaints = useAppSelector(selectCustomPaints);
  const tunings = useAppSelector(selectTunings);
  const [usage, setUsage] = useState<StorageUsage>();

  useEffect(() => {
    void ignoreRejection(dispatch(measureStorage()).then(setUsage));
  }, [dispatch]);

  return (
    <StepLayout
      illustration={<IconCircle icon="tray-arrow-up" color="onSurface" />}
      title="Keep a safe copy"
      message="Save everything as one ZIP file, to keep on a drive or move to a new phone."
      actions={<Button label="Create backup" onPress={onCreate} />}
    >
      <BackupContents
        title="What a backup holds"
        sizeText={usage && `About ${formatByteCount(usage.byteCount)}`}
        recipesText={`${usage ? formatCount(usage.recipeCount, 'recipe') : 'All'}, photos included`}
        customPaintCount={customPaints.length}
        tuningCount={tunings.length}
      />
    </StepLayout>
  );
}
