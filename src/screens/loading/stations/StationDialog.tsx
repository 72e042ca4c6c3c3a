import { useState } from 'react';
import { Button } from '../../../components/Button';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { NumberField } from '../../../components/fields/NumberField';
import { TextField } from '../../../components/fields/TextField';
import { useFieldSequence } from '../../../components/fields/useFieldSequence';
import type { Station } from '../../../lib/aircraft/stations';
import { isSeat } from '../../../lib/aircraft/stations';
import type { Units } from '../../../lib/records/fieldSchemas';
import type { StationLoad } from '../../../lib/records/flight';
import { MAX_NAME_LENGTH } from '../../../lib/records/ranges';
import { formatArm, formatLateralArm } from '../../../lib/units/format';
import { getArmFormat, getLateralArmFormat } from '../../../lib/units/numberFormats';
import type { NumberInput } from '../../../lib/units/numberInput';
import type { LoadedStation } from '../../../lib/weightBalance/loadedStations';

interface StationDialogProps {
  station: LoadedStation;
  /** The station with the helicopter's own arms. */
  defaultStation: Station;
  units: Units;
  onSubmit: (changes: Partial<StationLoad>) => void;
  onCancel: () => void;
}

/** Edits the name and the arms of one load, for this flight only. */
export function StationDialog({
  station,
  defaultStation,
  units,
  onSubmit,
  onCancel,
}: StationDialogProps) {
  const [name, setName] = useState(station.occupantName ?? '');
  const [armLongM, setArmLongM] = useState<NumberInput>(station.armLongM);
  const [armLatM, setArmLatM] = useState<NumberInput>(station.armLatM);
  const { getFieldProps } = useFieldSequence(['armLong', 'armLat']);
  const hasDefaultArms = armLongM === defaultStation.armLongM && armLatM === defaultStation.armLatM;

  function submitChanges(): void {
    if (typeof armLongM === 'number' && typeof armLatM === 'number') {
      onSubmit({ occupantName: name.trim() || undefined, armLongM, armLatM, hasDefaultArms });
    }
  }

  function resetArms(): void {
    setArmLongM(defaultStation.armLongM);
    setArmLatM(defaultStation.armLatM);
  }

  return (
    <FormDialog
      title={station.label}
      submitAction={{ label: 'Done', onPress: submitChanges }}
      onCancel={onCancel}
    >
      <TextField
        label={isSeat(station) ? 'Name' : 'Description'}
        value={name}
        onChange={setName}
        inputProps={{
          autoCapitalize: isSeat(station) ? 'words' : 'sentences',
          maxLength: MAX_NAME_LENGTH,
          placeholder: 'Optional',
        }}
      />
      <NumberField
        {...getFieldProps('armLong')}
        label="Longitudinal arm"
        hint={`Standard: ${formatArm(defaultStation.armLongM, units)}`}
        format={getArmFormat(units)}
        value={armLongM}
        onChange={setArmLongM}
      />
      <NumberField
        {...getFieldProps('armLat')}
        label="Lateral arm"
        hint={`Standard: ${formatLateralArm(defaultStation.armLatM, units)}`}
        format={getLateralArmFormat(units)}
        value={armLatM}
        onChange={setArmLatM}
      />
      {!hasDefaultArms && <Button label="Reset arms" icon="restore" onPress={resetArms} />}
    </FormDialog>
  );
}
