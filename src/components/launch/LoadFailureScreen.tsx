import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { useServices } from '@/components/common/useServices';
import { ignoreRejection } from '@/utils/services/ignoreRejection';
import { deletePreferences } from '@/utils/store/persistence';

import { FailureScreen } from './FailureScreen';

type LoadFailureScreenProps = {
  /** Offers a way past settings that stay unreadable. */
  canReset: boolean;
  onRetry: () => void;
};

export function LoadFailureScreen({ canReset, onRetry }: LoadFailureScreenProps): ReactNode {
  const { storage } = useServices();

  async function resetSettings(): Promise<void> {
    await ignoreRejection(deletePreferences(storage));
    onRetry();
  }

  return (
    <FailureScreen
      title="Couldn't load your settings"
      message={
        canReset
          ? 'If this keeps happening, reset your settings. Your recipes, photos and paints stay.'
          : 'Nothing has been changed or deleted. Try again, or restart your phone.'
      }
    >
      <Button label="Retry" onPress={onRetry} />
      {canReset && <Button variant="secondary" label="Reset settings" onPress={resetSettings} />}
    </FailureScreen>
  );
}
