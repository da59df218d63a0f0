import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import { Columns } from './Columns';
import { createThemedStyles } from './createThemedStyles';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { RADII } from './theme';

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: 'destructive' | 'primary';
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** The dialog is visible for as long as it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  confirmVariant = 'destructive',
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();

  return (
    <Overlay label={title} onDismiss={onCancel} style={styles.overlay}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.text}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="onSurfaceVariant">{message}</Text>
        </ScrollView>
        <Columns minColumnWidth={130}>
          <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
          <Button variant={confirmVariant} label={confirmLabel} onPress={onConfirm} />
        </Columns>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { justifyContent: 'center', padding: 24 },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    gap: 20,
    padding: 20,
    borderWidth: 1,
    borderRadius: RADII.sheet,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  text: { gap: 8 },
}));
