import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

export interface ConfirmHandlers {
  onConfirm(): void;
  onCancel(): void;
}

interface ConfirmDialogProps extends ConfirmHandlers {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Dialog title={title} onDismiss={onCancel}>
      <Text color="textMuted">{message}</Text>
      <View style={styles.actions}>
        <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </View>
    </Dialog>
  );
}

export function DiscardDialog(handlers: ConfirmHandlers) {
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...handlers}
    />
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm, marginTop: SPACING.sm } });
