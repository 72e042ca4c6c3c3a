import { getExternalEnvelope, getInternalEnvelope } from '../aircraft/envelopes';
import { getCargoHook } from '../aircraft/stations';
import type { Flight } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import { getFlownEquipment, type FlownEquipment } from './flownEquipment';
import { getLoadedStations, isOccupied, type LoadedStation } from './loadedStations';
import { evaluateLoadProfile, getLandingFuelKg, type LoadProfile } from './loadProfile';
import { addWeight, sumMoments, type PointMass } from './moments';

/** One line of the moment table. */
export interface LoadItem extends PointMass {
  /** The equipment item id or station id, where the line has one. */
  id: string;
  label: string;
  source: 'emptyWeight' | 'equipment' | 'station' | 'hook';
}

export interface WeightBalance {
  stations: LoadedStation[];
  equipment: FlownEquipment[];
  /** The lines that sum to internal.zeroFuel. Empty stations and unchanged equipment have none. */
  zeroFuelItems: LoadItem[];
  /** Null without a hook load, and when the helicopter has no hook. */
  hookItem: LoadItem | null;
  occupantCount: number;
  landingFuelKg: number;
  /** Without the hook load: the released state, on a flight that has one. */
  internal: LoadProfile;
  /** With hookItem, on the external load envelope. */
  attached: LoadProfile | null;
  /** Includes the hook load. */
  takeoffWeightKg: number;
}

function createEmptyWeightItem(helicopter: Helicopter): LoadItem {
  return {
    id: 'emptyWeight',
    label: 'Basic empty weight',
    source: 'emptyWeight',
    weightKg: helicopter.basicEmptyWeightKg,
    armLongM: helicopter.basicEmptyArmLongM,
    armLatM: helicopter.basicEmptyArmLatM,
  };
}

function createEquipmentItem({ item, isFitted, weightChangeKg }: FlownEquipment): LoadItem {
  const { id, name, armLongM, armLatM } = item;
  const label = isFitted ? name : `${name} (removed)`;
  return { id, label, source: 'equipment', weightKg: weightChangeKg, armLongM, armLatM };
}

function createStationItem({
  stationId,
  label,
  weightKg,
  armLongM,
  armLatM,
}: LoadedStation): LoadItem {
  return { id: stationId, label, source: 'station', weightKg, armLongM, armLatM };
}

function createHookItem(helicopter: Helicopter, weightKg: number): LoadItem | null {
  const hook = getCargoHook(helicopter);
  if (!hook || weightKg === 0) {
    return null;
  }
  return {
    id: 'hook',
    label: 'Hook load',
    source: 'hook',
    weightKg,
    armLongM: hook.armLongM,
    armLatM: 0,
  };
}

export function calculateWeightBalance(helicopter: Helicopter, flight: Flight): WeightBalance {
  const stations = getLoadedStations(helicopter, flight);
  const equipment = getFlownEquipment(helicopter, flight);
  const zeroFuelItems = [createEmptyWeightItem(helicopter)].concat(
    equipment.filter(entry => entry.weightChangeKg !== 0).map(createEquipmentItem),
    stations.filter(station => station.weightKg > 0).map(createStationItem),
  );
  const zeroFuelSum = sumMoments(zeroFuelItems);
  const hookItem = createHookItem(helicopter, flight.hookLoadKg);
  const internal = evaluateLoadProfile(
    zeroFuelSum,
    flight,
    getInternalEnvelope(helicopter, hookItem !== null),
  );
  const attached =
    hookItem &&
    evaluateLoadProfile(
      addWeight(zeroFuelSum, hookItem.weightKg, hookItem),
      flight,
      getExternalEnvelope(helicopter),
    );
  return {
    stations,
    equipment,
    zeroFuelItems,
    hookItem,
    occupantCount: stations.filter(isOccupied).length,
    landingFuelKg: getLandingFuelKg(flight),
    internal,
    attached,
    takeoffWeightKg: internal.takeoff.weightKg + flight.hookLoadKg,
  };
}
