import { Card } from '../../components/Card';
import { UNITS_OPTIONS } from '../../components/fields/unitsOptions';
import { useFieldSequence } from '../../components/fields/useFieldSequence';
import { AIR_INTAKE_LABELS } from '../../lib/aircraft/aircraftType';
import {
  describeUnusualEmptyArm,
  describeUnusualEmptyWeight,
} from '../../lib/flight/checkWeighing';
import { getArmFormat, getWeightFormat } from '../../lib/units/numberFormats';
import { FormChoiceField, FormNumberField, FormTextField } from './form/formFields';
import type { HelicopterSectionProps } from './helicopterForm';

/** The units, and every input that has no default. */
export function BasicsCard({ control, units }: HelicopterSectionProps) {
  const { getFieldProps } = useFieldSequence(['registration', 'weight', 'arm']);
  return (
    <Card>
      <FormChoiceField control={control} name="units" label="Units" options={UNITS_OPTIONS} />
      <FormTextField
        control={control}
        name="registration"
        label="Registration"
        inputProps={{ autoCapitalize: 'characters', autoComplete: 'off' }}
        {...getFieldProps('registration')}
      />
      <FormNumberField
        control={control}
        name="basicEmptyWeightKg"
        label="Basic empty weight"
        format={getWeightFormat(units)}
        describeCaution={weightKg => describeUnusualEmptyWeight(weightKg, units)}
        {...getFieldProps('weight')}
      />
      <FormNumberField
        control={control}
        name="basicEmptyArmLongM"
        label="Empty longitudinal arm"
        hint="The empty CG on the weighing record, aft of the datum."
        format={getArmFormat(units)}
        describeCaution={armLongM => describeUnusualEmptyArm(armLongM, units)}
        {...getFieldProps('arm')}
      />
      <FormChoiceField
        control={control}
        name="airIntake"
        label="Air intake"
        hint="Each has its own performance charts."
        options={[
          { value: 'standard', label: AIR_INTAKE_LABELS.standard },
          { value: 'sandFilter', label: AIR_INTAKE_LABELS.sandFilter },
        ]}
      />
    </Card>
  );
}
