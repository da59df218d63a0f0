import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { useAppDispatch, useAppSelector } from '@/components/common/storeHooks';
import type { Paint } from '@/utils/paints/paint';
import { selectTuning } from '@/utils/store/paintsSlice';
import { deleteTuning } from '@/utils/store/paintThunks';
import { formatDate } from '@/utils/text/formatDate';

type TuningBannerProps = { paint: Paint };

export function TuningBanner({ paint }: TuningBannerProps): ReactNode {
  const dispatch = useAppDispatch();
  const tuning = useAppSelector((state) => selectTuning(state, paint));
  const [hasFailed, setHasFailed] = useState(false);
  if (!tuning) return null;

  function forgetTuning(): void {
    dispatch(deleteTuning(paint.id)).catch(() => setHasFailed(true));
  }

  if (hasFailed) {
    return (
      <Banner
        message="Couldn't forget the tuning."
        action={{ label: 'Retry', onPress: forgetTuning }}
      />
    );
  }
  return (
    <Banner
      tone="info"
      title="Tuned"
      message={`Every nozzle and pressure starts from your mix of ${formatDate(tuning.updatedAt)}.`}
      action={{ label: 'Forget tuning', onPress: forgetTuning }}
    />
  );
}
