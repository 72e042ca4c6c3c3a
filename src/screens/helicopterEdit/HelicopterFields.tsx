import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { SplitContent } from '../../components/layout/SplitContent';
import { Section } from '../../components/Section';
import { BasicsCard } from './BasicsCard';
import { ConfigurationSection } from './ConfigurationSection';
import { EquipmentDialog } from './EquipmentDialog';
import { EquipmentPresetDialog } from './EquipmentPresetDialog';
import { EquipmentSection } from './EquipmentSection';
import {
  createEquipmentValues,
  createStationValues,
  type HelicopterSectionProps,
} from './helicopterForm';
import { PlanningSection } from './PlanningSection';
import { StationDialog } from './StationDialog';
import { StationsSection } from './StationsSection';
import { useItemEditor } from './useItemEditor';
import { WeighingSection } from './WeighingSection';

interface HelicopterFieldsProps extends Pick<HelicopterSectionProps, 'control'> {
  isNew: boolean;
}

/** The dialogs are outside SplitContent, whose content mounts again when the phone is rotated. */
export function HelicopterFields({ control, isNew }: HelicopterFieldsProps) {
  const units = useWatch({ control, name: 'units' });
  const { field: equipmentField } = useController({ control, name: 'equipment' });
  const { field: stationsField } = useController({ control, name: 'customStations' });
  const equipmentEditor = useItemEditor(equipmentField.value, equipmentField.onChange);
  const stationEditor = useItemEditor(stationsField.value, stationsField.onChange);
  const [isChoosingPreset, setIsChoosingPreset] = useState(false);

  return (
    <>
      <SplitContent
        leading={
          <>
            <Section
              title="Required"
              footnote={
                isNew
                  ? 'That is enough to start. The rest has defaults.'
                  : 'Saving a change returns its checked flights to draft.'
              }
            >
              <BasicsCard control={control} units={units} />
            </Section>
            <WeighingSection control={control} units={units} />
            <PlanningSection control={control} units={units} />
          </>
        }
        trailing={
          <>
            <ConfigurationSection control={control} units={units} />
            <EquipmentSection
              items={equipmentField.value}
              units={units}
              onChange={equipmentEditor.upsertItem}
              onEdit={equipmentEditor.openEditor}
              onAdd={() => setIsChoosingPreset(true)}
            />
            <StationsSection
              stations={stationsField.value}
              units={units}
              onEdit={stationEditor.openEditor}
              onAdd={() => stationEditor.openEditor(createStationValues())}
            />
          </>
        }
      />
      {isChoosingPreset && (
        <EquipmentPresetDialog
          units={units}
          onCancel={() => setIsChoosingPreset(false)}
          onSelect={preset => {
            setIsChoosingPreset(false);
            equipmentEditor.openEditor(createEquipmentValues(preset));
          }}
        />
      )}
      {equipmentEditor.editorProps && (
        <EquipmentDialog {...equipmentEditor.editorProps} units={units} />
      )}
      {stationEditor.editorProps && <StationDialog {...stationEditor.editorProps} units={units} />}
    </>
  );
}
