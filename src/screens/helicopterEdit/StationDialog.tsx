import { useFieldSequence } from '../../components/fields/useFieldSequence';
import { customStationSchema, type CustomStation } from '../../lib/records/helicopter';
import { getArmFormat, getLateralArmFormat, getWeightFormat } from '../../lib/units/numberFormats';
import { describeSideMismatch } from './describeItems';
import { FormNumberField, FormTextField } from './form/formFields';
import { useRecordForm } from './form/useRecordForm';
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
  const label = watch('label');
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
        name="armLongM"
        label="Longitudinal arm"
        format={getArmFormat(units)}
        {...getFieldProps('arm')}
      />
      <FormNumberField
        control={control}
        name="armLatM"
        label="Lateral arm"
        hint="0 on the centreline."
        format={getLateralArmFormat(units)}
        describeCaution={armLatM => describeSideMismatch(label, armLatM)}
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
