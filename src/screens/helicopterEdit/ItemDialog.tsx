import { useState, type PropsWithChildren } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/dialogs/Dialog';
import type { Units } from '../../lib/records/fieldSchemas';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import type { FormValues } from './form/useRecordForm';

export interface ItemEditorProps<Item> {
  initialValues: FormValues<Item>;
  units: Units;
  onSubmit: (item: Item) => void;
  /** Omitted for an item that is not on the helicopter yet. */
  onRemove?: () => void;
  onCancel: () => void;
}

interface ItemDialogProps extends Pick<ItemEditorProps<unknown>, 'onRemove' | 'onCancel'> {
  noun: string;
  isDirty: boolean;
  onSubmit: () => void;
}

/** The frame of the equipment editor and the station editor. */
export function ItemDialog({
  noun,
  isDirty,
  onSubmit,
  onRemove,
  onCancel,
  children,
}: PropsWithChildren<ItemDialogProps>) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <Dialog
        isForm
        title={`${onRemove ? 'Edit' : 'Add'} ${noun}`}
        onDismiss={isDirty ? () => setIsConfirmingDiscard(true) : onCancel}
        actions={[
          { label: 'Cancel', onPress: onCancel },
          { label: 'Done', variant: 'primary', onPress: onSubmit },
        ]}
      >
        {children}
        {onRemove && (
          <Button
            variant="destructive"
            icon="trash-can-outline"
            label={`Delete ${noun}`}
            onPress={onRemove}
          />
        )}
      </Dialog>
      {isConfirmingDiscard && (
        <DiscardChangesDialog onDiscard={onCancel} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
