import memoizeOne from 'memoize-one';
import type { Helicopter } from '../records/helicopter';
import { getHookLimitKg } from './configurationLimits';
import weightBalanceData from './data/weightBalance.json';
import { getWeightLimitKg } from './weightLimit';

const { pilot, frontSeats, rearSeats, cargo, fuel } = weightBalanceData.stations;

export type StationKind = 'pilot' | 'seat' | 'hold' | 'floor' | 'custom';

export interface Station {
  stationId: string;
  label: string;
  kind: StationKind;
  armLongM: number;
  armLatM: number;
  maxWeightKg: number | null;
}

export const FUEL_TANK = fuel;
export const PILOT_STATION: Station = { ...pilot, kind: 'pilot', maxWeightKg: null };
export const DUAL_FRONT_SEAT_IDS = frontSeats.dual.map(seat => seat.stationId);
/** The last row of the flight manual's moment table for the dual front seat. */
export const DUAL_FRONT_SEAT_TABLE_MAX_KG = 154;

const HOLD_IDS = ['rightHold', 'leftHold', 'rearHold'];
const SEAT_IDS = [...Object.values(frontSeats), ...Object.values(rearSeats)]
  .flat()
  .map(seat => seat.stationId);

/** Returns the kind of a station of any seat layout. An id that is not in the manual is custom. */
export function getStationKind(stationId: string): StationKind {
  if (stationId === pilot.stationId) {
    return 'pilot';
  }
  if (SEAT_IDS.includes(stationId)) {
    return 'seat';
  }
  if (HOLD_IDS.includes(stationId)) {
    return 'hold';
  }
  return cargo.some(station => station.stationId === stationId) ? 'floor' : 'custom';
}

export function isSeat({ kind }: Station): boolean {
  return kind === 'pilot' || kind === 'seat';
}

function createStation(position: typeof pilot, maxWeightKg: number | null): Station {
  const { stationId, label, armLongM, armLatM } = position;
  return { stationId, label, kind: getStationKind(stationId), armLongM, armLatM, maxWeightKg };
}

/** Returns the pilot's seat, passenger seats, holds, floor areas and custom stations, in that order. */
export const getStations = memoizeOne((helicopter: Helicopter): readonly Station[] => {
  return [
    PILOT_STATION,
    ...frontSeats[helicopter.frontSeatLayout].map(seat => createStation(seat, null)),
    ...rearSeats[helicopter.rearSeatLayout].map(seat => createStation(seat, null)),
    ...cargo.map(area => createStation(area, getWeightLimitKg(area.maxWeight, helicopter.units))),
    ...helicopter.customStations.map(({ id, label, armLongM, armLatM, maxWeightKg }) =>
      createStation({ stationId: id, label, armLongM, armLatM }, maxWeightKg),
    ),
  ];
});

export interface CargoHook {
  armLongM: number;
  maxWeightKg: number;
}

/** Returns null when the helicopter has no hook. */
export function getCargoHook({
  cargoHook,
  cargoHookArmLongM,
  units,
}: Helicopter): CargoHook | null {
  if (cargoHook === 'none' || cargoHookArmLongM === null) {
    return null;
  }
  return {
    armLongM: cargoHookArmLongM,
    maxWeightKg: getHookLimitKg(cargoHook, units),
  };
}
