import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { IconButton } from './IconButton';

type DeleteButtonProps = { label: string; title: string; message: string; onDelete: () => void };

/** Calls `onDelete` once the dialog with `title` and `message` is confirmed. */
export function DeleteButton({ label, title, message, onDelete }: DeleteButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={label}
        color="onSurfaceVariant"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={title}
          message={message}
          confirmLabel="Delete"
          onConfirm={() => {
            setIsConfirming(false);
            onDelete();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
