import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconCircle } from '@/components/common/IconCircle';
import { useAppDispatch } from '@/components/common/storeHooks';
import { loadJournal } from '@/utils/store/journalThunks';

import { JournalSkeleton } from './JournalSkeleton';
import { useJournalStatus } from './useJournalStatus';

/** Renders `children` once the journal has loaded. */
export function JournalGate({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const status = useJournalStatus();

  if (status === 'loaded') return children;
  if (status !== 'failed') return <JournalSkeleton />;
  return (
    <EmptyState
      illustration={<IconCircle icon="alert-outline" color="warning" />}
      title="Couldn't load your journal"
      message="Your recipes are still stored. Nothing has been changed or deleted."
    >
      <Button label="Retry" onPress={() => dispatch(loadJournal())} />
    </EmptyState>
  );
}
