import { useController } from 'react-hook-form';
import { Card } from '../../components/Card';
import { DateField } from '../../components/fields/DateField';
import { Section } from '../../components/Section';
import { getLateralArmFormat } from '../../lib/units/numberFormats';
import { FormNumberField } from './form/formFields';
import type { HelicopterSectionProps } from './helicopterForm';

export function WeighingSection({ control, units }: HelicopterSectionProps) {
  const { field: dateField } = useController({ control, name: 'weighingDate' });
  return (
    <Section title="Weighing record">
      <Card>
        <FormNumberField
          control={control}
          name="basicEmptyArmLatM"
          label="Empty lateral arm"
          format={getLateralArmFormat(units)}
        />
        <DateField
          label="Weighing date"
          value={dateField.value ?? undefined}
          onChange={dateField.onChange}
          onClear={() => dateField.onChange(null)}
        />
      </Card>
    </Section>
  );
}
