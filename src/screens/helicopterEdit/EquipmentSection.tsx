import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SwitchRow } from '../../components/fields/SwitchRow';
import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { Units } from '../../lib/records/fieldSchemas';
import type { EquipmentItem } from '../../lib/records/helicopter';
import { SPACING } from '../../lib/theme/metrics';
import { describeEquipment } from './describeItems';

interface EquipmentSectionProps {
  items: EquipmentItem[];
  units: Units;
  onChange: (item: EquipmentItem) => void;
  onEdit: (item: EquipmentItem) => void;
  onAdd: () => void;
}

export function EquipmentSection({ items, units, onChange, onEdit, onAdd }: EquipmentSectionProps) {
  return (
    <Section
      title="Mission equipment"
      footnote="Switch on what is normally fitted. Each flight can change it."
    >
      <RowGroup>
        {items.map(item => (
          <View key={item.id} style={styles.row}>
            <View style={styles.switch}>
              <SwitchRow
                label={item.name}
                caption={describeEquipment(item, units)}
                value={item.fitted}
                onChange={fitted => onChange({ ...item, fitted })}
              />
            </View>
            <IconButton
              icon="pencil-outline"
              label={`Edit ${item.name}`}
              onPress={() => onEdit(item)}
            />
          </View>
        ))}
        <Button variant="text" icon="plus" label="Add equipment" onPress={onAdd} />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginRight: -SPACING.md },
  switch: { flex: 1 },
});
