import { compact } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { getStations } from '../../../lib/aircraft/stations';
import type { StationLoad } from '../../../lib/records/flight';
import type { Helicopter } from '../../../lib/records/helicopter';
import { useAppStore } from '../../../lib/store/useAppStore';
import { editActiveFlight } from '../../../lib/store/workingCopyActions';
import { formatArm, formatLateralArm } from '../../../lib/units/format';
import { updateStationLoad, type LoadedStation } from '../../../lib/weightBalance/loadedStations';
import { StationDialog } from './StationDialog';

interface StationLabelProps {
  station: LoadedStation;
  helicopter: Helicopter;
}

/** A row's station, name and arms. A tap edits the name and the arms. */
export function StationLabel({ station, helicopter }: StationLabelProps) {
  const store = useAppStore();
  const [isEditing, setIsEditing] = useState(false);
  const { units } = helicopter;
  const { stationId, label, occupantName, hasEditedArms } = station;
  const armsText = `${formatArm(station.armLongM, units)} · ${formatLateralArm(station.armLatM, units)}`;

  function applyChanges(changes: Partial<StationLoad>): void {
    setIsEditing(false);
    editActiveFlight(store, flight => ({
      stations: updateStationLoad(flight.stations, station, changes),
    }));
  }

  return (
    <>
      <Touchable
        aria-label={`Name and arms of ${label}`}
        accessibilityHint={compact([occupantName, armsText, hasEditedArms && 'edited']).join(', ')}
        onPress={() => setIsEditing(true)}
        style={styles.button}
      >
        <View style={styles.title}>
          <AppText preset="label" style={styles.titleText}>
            {label}
          </AppText>
          <Icon name="pencil-outline" size={14} color="primary" />
        </View>
        {occupantName !== undefined && <AppText preset="caption">{occupantName}</AppText>}
        <AppText preset="caption" color="textSecondary">
          {armsText}
        </AppText>
        {hasEditedArms && <AppText preset="captionStrong">Arms edited</AppText>}
      </Touchable>
      {isEditing && (
        <StationDialog
          station={station}
          defaultStation={
            getStations(helicopter).find(candidate => candidate.stationId === stationId) ?? station
          }
          units={units}
          onSubmit={applyChanges}
          onCancel={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  titleText: { flexShrink: 1 },
});
