import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  /** Says what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={onCancel}
      actions={[
        { label: cancelLabel, onPress: onCancel },
        { label: confirmLabel, variant: 'destructive', onPress: onConfirm },
      ]}
    />
  );
}
