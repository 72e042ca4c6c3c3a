import type { PropsWithChildren } from 'react';
import type { ButtonProps } from '../Button';
import { Dialog } from './Dialog';

interface FormDialogProps {
  title: string;
  submitAction: ButtonProps;
  onCancel: () => void;
  /** Called by Android's back button. Defaults to onCancel. */
  onDismiss?: () => void;
}

/** A dialog with fields. A tap outside it cannot discard what was typed. */
export function FormDialog({
  title,
  submitAction,
  onCancel,
  onDismiss = onCancel,
  children,
}: PropsWithChildren<FormDialogProps>) {
  return (
    <Dialog
      ignoresOutsideTap
      title={title}
      onDismiss={onDismiss}
      actions={[
        { label: 'Cancel', onPress: onCancel },
        { variant: 'primary', ...submitAction },
      ]}
    >
      {children}
    </Dialog>
  );
}
