import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';

interface DiscardChangesDialogProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardChangesDialog({ onDiscard, onCancel }: DiscardChangesDialogProps) {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered here is not saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
