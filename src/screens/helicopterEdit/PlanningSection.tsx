import { Card } from '../../components/Card';
import { useFieldSequence } from '../../components/fields/useFieldSequence';
import { Section } from '../../components/Section';
import { getFuelDensityFormat, getLoadFormat } from '../../lib/units/numberFormats';
import { FormNumberField } from './form/formFields';
import type { HelicopterSectionProps } from './helicopterForm';

export function PlanningSection({ control, units }: HelicopterSectionProps) {
  const { getFieldProps } = useFieldSequence(['density', 'reserve']);
  return (
    <Section title="Planning">
      <Card>
        <FormNumberField
          control={control}
          name="fuelDensityKgPerL"
          label="Fuel density"
          format={getFuelDensityFormat(units)}
          {...getFieldProps('density')}
        />
        <FormNumberField
          control={control}
          name="hoverReserveKg"
          label="Hover reserve"
          hint="Your own margin, taken off the IGE and OGE chart weights."
          format={getLoadFormat(units)}
          {...getFieldProps('reserve')}
        />
      </Card>
    </Section>
  );
}
