import { ChoiceDialog } from './ChoiceDialog';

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
export function ConfirmDialog({ confirmLabel, onConfirm, ...props }: ConfirmDialogProps) {
  return (
    <ChoiceDialog
      {...props}
      choices={[{ label: confirmLabel, variant: 'danger', onPress: onConfirm }]}
    />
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
