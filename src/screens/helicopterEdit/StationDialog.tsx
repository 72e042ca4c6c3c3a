import { useFieldSequence } from '../../components/fields/useFieldSequence';
import { customStationSchema, type CustomStation } from '../../lib/records/helicopter';
import { getWeightFormat } from '../../lib/units/numberFormats';
import { FormNumberField, FormTextField } from './form/formFields';
import { useRecordForm } from './form/useRecordForm';
import { getArmFieldProps } from './getArmFieldProps';
import type { StationValues } from './helicopterForm';
import { ItemDialog, type ItemEditorProps } from './ItemDialog';

export function StationDialog({
  initialValues,
  units,
  onSubmit,
  ...dialogProps
}: ItemEditorProps<CustomStation>) {
  const { control, formState, watch, submitForm } = useRecordForm<StationValues, CustomStation>(
    customStationSchema,
    initialValues,
    onSubmit,
  );
  const armFieldProps = getArmFieldProps(watch('label'), units);
  const { getFieldProps } = useFieldSequence(['name', 'arm', 'lateralArm', 'maxWeight']);

  return (
    <ItemDialog {...dialogProps} noun="station" isDirty={formState.isDirty} onSubmit={submitForm}>
      <FormTextField
        control={control}
        name="label"
        label="Name"
        hint="Add a basket’s or pod’s own weight as equipment."
        {...getFieldProps('name')}
      />
      <FormNumberField
        control={control}
        {...armFieldProps.longitudinal}
        {...getFieldProps('arm')}
      />
      <FormNumberField
        control={control}
        {...armFieldProps.lateral}
        {...getFieldProps('lateralArm')}
      />
      <FormNumberField
        control={control}
        name="maxWeightKg"
        label="Maximum load"
        placeholder="No limit"
        format={{ ...getWeightFormat(units), emptyValue: null }}
        {...getFieldProps('maxWeight')}
      />
    </ItemDialog>
  );
}
