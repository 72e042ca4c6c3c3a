import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { getHookLimitKg, getMaxGrossWeightKg } from '../../lib/aircraft/configurationLimits';
import { formatWeight } from '../../lib/units/format';
import { getArmFormat } from '../../lib/units/numberFormats';
import { FormChoiceField, FormNumberField } from './form/formFields';
import type { HelicopterSectionProps } from './helicopterForm';

export function ConfigurationSection({ control, units }: HelicopterSectionProps) {
  const [cargoHook, frontSeatLayout] = useWatch({
    control,
    name: ['cargoHook', 'frontSeatLayout'],
  });
  const grossWeightOptions = [false, true].map(hasIncreasedGrossWeight => ({
    value: hasIncreasedGrossWeight,
    label: formatWeight(getMaxGrossWeightKg({ hasIncreasedGrossWeight, units }), units),
  }));

  function describeHookLimit(): string | undefined {
    if (cargoHook === 'none') {
      return undefined;
    }
    return frontSeatLayout === 'dual'
      ? 'No hook load is allowed with the dual front seat.'
      : `Carries up to ${formatWeight(getHookLimitKg(cargoHook, units), units)}. If it is not in the weighing, add its own weight as equipment.`;
  }

  return (
    <Section title="Configuration">
      <Card>
        <FormChoiceField
          control={control}
          name="hasIncreasedGrossWeight"
          label="Maximum gross weight"
          hint="The higher weight needs its flight manual supplement."
          options={grossWeightOptions}
        />
        <FormChoiceField
          control={control}
          name="frontSeatLayout"
          label="Front passenger seat"
          options={[
            { value: 'single', label: 'Single' },
            { value: 'dual', label: 'Dual' },
          ]}
        />
        <FormChoiceField
          control={control}
          name="rearSeatLayout"
          label="Rear seats"
          options={[
            { value: 'four', label: 'Four' },
            { value: 'three', label: 'Three' },
          ]}
        />
        <FormChoiceField
          control={control}
          name="cargoHook"
          label="Cargo hook"
          hint={describeHookLimit()}
          options={[
            { value: 'none', label: 'None' },
            { value: 'sling', label: 'Sling' },
            { value: 'swing', label: 'Swing' },
          ]}
        />
        {cargoHook !== 'none' && (
          <FormNumberField
            control={control}
            name="cargoHookArmLongM"
            label="Hook arm"
            hint="From the aircraft’s records: the manual has none."
            format={getArmFormat(units)}
          />
        )}
      </Card>
    </Section>
  );
}
