import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/components/common/storeHooks';
import { selectJournalStatus } from '@/utils/store/journalSlice';
import { loadJournal } from '@/utils/store/journalThunks';
import type { LoadStatus } from '@/utils/store/LoadStatus';

/** Loads the journal on first use, which keeps it out of the launch. */
export function useJournalStatus(): LoadStatus {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectJournalStatus);

  useEffect(() => {
    if (status === 'idle') void dispatch(loadJournal());
  }, [dispatch, status]);

  return status;
}
