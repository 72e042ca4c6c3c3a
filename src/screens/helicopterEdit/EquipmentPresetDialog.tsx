import { View } from 'react-native';
import { Dialog } from '../../components/dialogs/Dialog';
import { LinkRow } from '../../components/LinkRow';
import { EQUIPMENT_PRESETS, type EquipmentPreset } from '../../lib/aircraft/equipmentPresets';
import type { Units } from '../../lib/records/fieldSchemas';
import { describeEquipment } from './describeItems';

interface EquipmentPresetDialogProps {
  units: Units;
  /** preset is null for an item that the flight manual does not list. */
  onSelect: (preset: EquipmentPreset | null) => void;
  onCancel: () => void;
}

export function EquipmentPresetDialog({ units, onSelect, onCancel }: EquipmentPresetDialogProps) {
  return (
    <Dialog
      title="Add equipment"
      message="These figures are the flight manual’s. Check them against your aircraft’s records."
      onDismiss={onCancel}
      actions={[
        { label: 'Cancel', onPress: onCancel },
        { label: 'Other item', variant: 'primary', onPress: () => onSelect(null) },
      ]}
    >
      <View>
        {EQUIPMENT_PRESETS.map(preset => (
          <LinkRow
            key={preset.name}
            label={preset.name}
            caption={describeEquipment(preset, units)}
            onPress={() => onSelect(preset)}
          />
        ))}
      </View>
    </Dialog>
  );
}
