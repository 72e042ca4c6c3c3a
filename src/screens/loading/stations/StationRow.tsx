import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { isSeat } from '../../../lib/aircraft/stations';
import type { Units } from '../../../lib/records/fieldSchemas';
import type { Helicopter } from '../../../lib/records/helicopter';
import { useAppStore } from '../../../lib/store/useAppStore';
import { editActiveFlight } from '../../../lib/store/workingCopyActions';
import { SPACING } from '../../../lib/theme/metrics';
import { DISPLAY_UNITS } from '../../../lib/units/displayUnits';
import { formatWeight } from '../../../lib/units/format';
import { getLoadFormat } from '../../../lib/units/numberFormats';
import {
  getStationExcessKg,
  updateStationLoad,
  type LoadedStation,
} from '../../../lib/weightBalance/loadedStations';
import { getStationFieldId } from '../fieldIds';
import { LoadField, type LoadFieldLinks } from '../LoadField';
import { MaxLoadHint } from '../MaxLoadHint';
import { RemovedLoadNotice } from '../RemovedLoadNotice';
import type { SeatSwap } from '../useSeatSwap';
import { StationLabel } from './StationLabel';

interface StationRowProps extends LoadFieldLinks {
  station: LoadedStation;
  helicopter: Helicopter;
  /** True for the row that had the focus last, which shows its maximum load. */
  isActive: boolean;
  seatSwap: SeatSwap;
}

function describeExcess(station: LoadedStation, units: Units): string | undefined {
  return station.maxWeightKg !== null && getStationExcessKg(station) > 0
    ? `Over its ${formatWeight(station.maxWeightKg, units, 'down')} limit`
    : undefined;
}

/** Each evaluation creates new station objects, so the props are compared by value. */
export const StationRow = memo((props: StationRowProps) => {
  const { station, helicopter, isActive, seatSwap, ...fieldLinks } = props;
  const store = useAppStore();
  const { units } = helicopter;
  const fieldId = getStationFieldId(station);
  const isSelected = seatSwap.selectedFieldId === fieldId;

  function clearLoad(): void {
    editActiveFlight(
      store,
      flight => ({
        stations: flight.stations.filter(load => load.stationId !== station.stationId),
      }),
      [fieldId],
    );
  }

  const labelView = (
    <View style={styles.labelRow}>
      <StationLabel station={station} helicopter={helicopter} />
      {isSeat(station) && (station.weightKg > 0 || seatSwap.isActive) && (
        <IconButton
          icon="swap-vertical"
          label={`Swap ${station.label}`}
          color={isSelected ? 'onPrimary' : 'primary'}
          fill={isSelected ? 'primary' : undefined}
          isDisabled={!seatSwap.isAvailable}
          onPress={() => seatSwap.selectSeat(fieldId)}
        />
      )}
    </View>
  );

  const footer = station.isOnHelicopter ? (
    isActive && (
      <MaxLoadHint target={{ kind: 'station', station }} unit={DISPLAY_UNITS[units].weight} />
    )
  ) : (
    <RemovedLoadNotice
      text="No longer on this helicopter"
      loadLabel={station.label}
      onClear={clearLoad}
    />
  );

  return (
    <LoadField
      {...fieldLinks}
      fieldId={fieldId}
      label={station.label}
      labelView={labelView}
      format={getLoadFormat(units)}
      value={station.weightKg}
      error={describeExcess(station, units)}
      footer={footer}
      getChanges={(weightKg, flight) => ({
        stations: updateStationLoad(flight.stations, station, { weightKg: weightKg ?? 0 }),
      })}
    />
  );
}, isEqual);

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
});
