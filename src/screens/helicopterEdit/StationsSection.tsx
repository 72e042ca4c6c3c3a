import { Button } from '../../components/Button';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { Units } from '../../lib/records/fieldSchemas';
import type { CustomStation } from '../../lib/records/helicopter';
import { describeStation } from './describeItems';

interface StationsSectionProps {
  stations: CustomStation[];
  units: Units;
  onEdit: (station: CustomStation) => void;
  onAdd: () => void;
}

export function StationsSection({ stations, units, onEdit, onAdd }: StationsSectionProps) {
  return (
    <Section title="Custom stations" footnote="A basket or a pod gets its own row on Loading.">
      <RowGroup>
        {stations.map(station => (
          <LinkRow
            key={station.id}
            label={station.label}
            caption={describeStation(station, units)}
            onPress={() => onEdit(station)}
          />
        ))}
        <Button variant="text" icon="plus" label="Add station" onPress={onAdd} />
      </RowGroup>
    </Section>
  );
}
