import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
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
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  async function resetSettings(): Promise<void> {
    await ignoreRejection(deletePreferences(storage));
    onRetry();
  }

  return (
    <FailureScreen
      title="Couldn't load your settings"
      message="Nothing has been changed or deleted. Try again, or restart your phone."
    >
      <Button label="Retry" onPress={onRetry} />
      {canReset && (
        <Button
          variant="secondary"
          label="Reset settings"
          onPress={() => setIsConfirmingReset(true)}
        />
      )}
      {isConfirmingReset && (
        <ConfirmDialog
          title="Reset settings?"
          message="Settings and the calculator go back to their defaults. Your recipes, photos and custom paints stay."
          confirmLabel="Reset"
          onConfirm={resetSettings}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
    </FailureScreen>
  );
}
