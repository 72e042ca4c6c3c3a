import { useState, type PropsWithChildren } from 'react';
import { Button } from '../../components/Button';
import { FormDialog } from '../../components/dialogs/FormDialog';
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
      <FormDialog
        title={`${onRemove ? 'Edit' : 'Add'} ${noun}`}
        submitAction={{ label: 'Done', onPress: onSubmit }}
        onCancel={onCancel}
        onDismiss={isDirty ? () => setIsConfirmingDiscard(true) : onCancel}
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
      </FormDialog>
      {isConfirmingDiscard && (
        <DiscardChangesDialog onDiscard={onCancel} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
