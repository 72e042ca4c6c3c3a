import { compact, isEqual } from 'es-toolkit';
import { memo } from 'react';
import { SwitchRow } from '../../components/fields/SwitchRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { Units } from '../../lib/records/fieldSchemas';
import { useAppStore } from '../../lib/store/useAppStore';
import { editActiveFlight } from '../../lib/store/workingCopyActions';
import { DISPLAY_UNITS } from '../../lib/units/displayUnits';
import { formatArm, formatQuantity } from '../../lib/units/format';
import type { FlownEquipment } from '../../lib/weightBalance/flownEquipment';

function describeEquipment({ item, isFitted }: FlownEquipment, units: Units): string {
  return compact([
    formatQuantity(item.weightKg, { ...DISPLAY_UNITS[units].weight, decimalCount: 1 }),
    formatArm(item.armLongM, units),
    item.isInEmptyWeight && (isFitted ? 'in empty weight' : 'subtracted'),
  ]).join(' · ');
}

interface EquipmentSectionProps {
  equipment: FlownEquipment[];
  units: Units;
}

export const EquipmentSection = memo(({ equipment, units }: EquipmentSectionProps) => {
  const store = useAppStore();

  function setIsFitted(itemId: string, isFitted: boolean): void {
    editActiveFlight(store, flight => ({
      equipmentOverrides: { ...flight.equipmentOverrides, [itemId]: isFitted },
    }));
  }

  return (
    <Section title="Equipment fitted on this flight">
      <RowGroup>
        {equipment.map(entry => (
          <SwitchRow
            key={entry.item.id}
            label={entry.item.name}
            caption={describeEquipment(entry, units)}
            value={entry.isFitted}
            onChange={isFitted => setIsFitted(entry.item.id, isFitted)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}, isEqual);
