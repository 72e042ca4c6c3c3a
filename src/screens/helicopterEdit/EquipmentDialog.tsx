import { View } from 'react-native';
import { useFieldSequence } from '../../components/fields/useFieldSequence';
import { equipmentItemSchema, type EquipmentItem } from '../../lib/records/helicopter';
import { getEquipmentWeightFormat } from '../../lib/units/numberFormats';
import { FormNumberField, FormSwitchRow, FormTextField } from './form/formFields';
import { useRecordForm } from './form/useRecordForm';
import { getArmFieldProps } from './getArmFieldProps';
import type { EquipmentValues } from './helicopterForm';
import { ItemDialog, type ItemEditorProps } from './ItemDialog';

export function EquipmentDialog({
  initialValues,
  units,
  onSubmit,
  ...dialogProps
}: ItemEditorProps<EquipmentItem>) {
  const { control, formState, watch, submitForm } = useRecordForm<EquipmentValues, EquipmentItem>(
    equipmentItemSchema,
    initialValues,
    onSubmit,
  );
  const [name, isInEmptyWeight] = watch(['name', 'isInEmptyWeight']);
  const armFieldProps = getArmFieldProps(name, units);
  const { getFieldProps } = useFieldSequence(['name', 'weight', 'arm', 'lateralArm']);

  return (
    <ItemDialog {...dialogProps} noun="equipment" isDirty={formState.isDirty} onSubmit={submitForm}>
      <FormTextField control={control} name="name" label="Name" {...getFieldProps('name')} />
      <FormNumberField
        control={control}
        name="weightKg"
        label="Weight"
        format={getEquipmentWeightFormat(units)}
        {...getFieldProps('weight')}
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
      <View>
        <FormSwitchRow
          control={control}
          name="isInEmptyWeight"
          label="Included in the weighing"
          caption={
            isInEmptyWeight
              ? 'Subtracted from the empty weight when removed'
              : 'Added to the empty weight when fitted'
          }
        />
        <FormSwitchRow
          control={control}
          name="fitted"
          label="Fitted"
          caption="Each flight can change it"
        />
      </View>
    </ItemDialog>
  );
}
