import { useState } from 'react';
import { nameSchema } from '../../lib/records/fieldSchemas';
import type { FlightDetails } from '../../lib/records/flight';
import { FormDialog } from '../dialogs/FormDialog';
import { DateField } from '../fields/DateField';
import { TextField } from '../fields/TextField';

interface FlightDetailsDialogProps {
  details: FlightDetails;
  onSubmit: (details: FlightDetails) => void;
  onCancel: () => void;
}

export function FlightDetailsDialog({ details, onSubmit, onCancel }: FlightDetailsDialogProps) {
  const [name, setName] = useState(details.name);
  const [date, setDate] = useState(details.date);
  const nameResult = nameSchema.safeParse(name);

  function submitDetails(): void {
    if (nameResult.success) {
      onSubmit({ name: nameResult.data, date });
    }
  }

  return (
    <FormDialog
      title="Name and date"
      submitAction={{ label: 'Save', onPress: submitDetails }}
      onCancel={onCancel}
    >
      <TextField
        label="Flight name"
        value={name}
        onChange={setName}
        error={nameResult.error?.issues[0]?.message}
      />
      <DateField label="Flight date" value={date} onChange={setDate} />
    </FormDialog>
  );
}
