import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { isSeat } from '../../../lib/aircraft/stations';
import type { FlightEvaluation } from '../../../lib/flight/evaluateFlight';
import { hasFinding } from '../../../lib/flight/hasFinding';
import { useAppState } from '../../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../../lib/store/useFlightEvaluation';
import { SPACING } from '../../../lib/theme/metrics';
import { getStationExcessKg, type LoadedStation } from '../../../lib/weightBalance/loadedStations';
import { FUEL_FIELD_ID, getStationFieldId, HOOK_FIELD_ID } from '../fieldIds';
import type { SeatSwap } from '../useSeatSwap';
import {
  FUEL_POSITION,
  getTileStyle,
  HOOK_POSITION,
  STATION_POSITIONS,
  SWAP_POSITION,
} from './cabinLayout';
import { CabinTile, type TileLoad } from './CabinTile';
import { Fuselage } from './Fuselage';
import { TileText } from './TileText';

function getStationTileLoad(station: LoadedStation): TileLoad | undefined {
  const { stationId, label, weightKg, occupantName, isOnHelicopter } = station;
  const position = isOnHelicopter ? STATION_POSITIONS[stationId] : undefined;
  const fieldId = getStationFieldId(station);
  const isOverLimit = getStationExcessKg(station) > 0;
  return position && { fieldId, label, position, weightKg, occupantName, isOverLimit };
}

function listTileLoads(evaluation: FlightEvaluation): TileLoad[] {
  const { helicopter, flight, weightBalance } = evaluation;
  return compact([
    ...weightBalance.stations.map(getStationTileLoad),
    {
      fieldId: FUEL_FIELD_ID,
      label: 'Fuel tank',
      position: FUEL_POSITION,
      weightKg: flight.fuelTakeoffKg,
      isOverLimit: hasFinding(evaluation, ['tankCapacity']),
    },
    helicopter.cargoHook !== 'none' && {
      fieldId: HOOK_FIELD_ID,
      label: 'Hook',
      position: HOOK_POSITION,
      weightKg: flight.hookLoadKg,
      isOverLimit: hasFinding(evaluation, ['hookLimit', 'hookWithDualSeat']),
    },
  ]);
}

interface CabinPlanProps {
  seatSwap: SeatSwap;
  onFocusField: (fieldId: string) => void;
}

/** A tap on a tile focuses its field, or selects its seat while a swap is in progress. */
export function CabinPlan({ seatSwap, onFocusField }: CabinPlanProps) {
  const evaluation = useFlightEvaluation();
  const invalidEntries = useAppState(state => state.workingCopy.invalidEntries);
  const seatFieldIds = evaluation.weightBalance.stations.filter(isSeat).map(getStationFieldId);
  return (
    <Card style={styles.card}>
      <View role="group" aria-label="Cabin plan">
        <Fuselage />
        {listTileLoads(evaluation).map(load => (
          <CabinTile
            key={load.fieldId}
            {...load}
            units={evaluation.helicopter.units}
            hasInvalidEntry={load.fieldId in invalidEntries}
            isSelected={load.fieldId === seatSwap.selectedFieldId}
            isDisabled={seatSwap.isActive && !seatFieldIds.includes(load.fieldId)}
            onPress={seatSwap.isActive ? seatSwap.selectSeat : onFocusField}
          />
        ))}
        {seatSwap.isAvailable && !seatSwap.isActive && (
          <Touchable
            aria-label="Swap seats"
            onPress={seatSwap.startSwap}
            style={getTileStyle(SWAP_POSITION)}
          >
            <Icon name="swap-vertical" color="primary" />
            <TileText text="Swap" font="caption" color="primary" />
          </Touchable>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 0, paddingVertical: SPACING.xs } });
