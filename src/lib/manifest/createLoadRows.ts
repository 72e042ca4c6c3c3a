import { FUEL_TANK, getCargoHook } from '../aircraft/stations';
import type { FuelState } from '../charts/envelopeChartData';
import type { FlightEvaluation } from '../flight/evaluateFlight';
import type { FindingKind } from '../flight/finding';
import type { Units } from '../records/fieldSchemas';
import { DISPLAY_UNITS } from '../units/displayUnits';
import { formatQuantity } from '../units/format';
import { getTankCapacityKg } from '../weightBalance/fuelTank';
import { getStationExcessKg, type LoadedStation } from '../weightBalance/loadedStations';
import type { LoadProfile } from '../weightBalance/loadProfile';
import { sumMoments, type PointMass } from '../weightBalance/moments';
import { getStateLabel, type HookState } from './createStateRows';
import type { LoadRow } from './manifest';
import { createLateralMeasurement, createMeasurement } from './measurement';

/** A LoadRow in base units. */
interface LoadLine extends PointMass {
  label: string;
  note?: string;
  isTotal?: boolean;
  hasEditedArms?: boolean;
  maxWeightKg?: number;
  isExceeded?: boolean;
}

function hasFinding({ findings }: FlightEvaluation, kind: FindingKind): boolean {
  return findings.some(finding => finding.kind === kind);
}

function createStationLine(station: LoadedStation): LoadLine {
  return {
    ...station,
    note: station.occupantName?.trim() || undefined,
    maxWeightKg: station.maxWeightKg ?? undefined,
    isExceeded: getStationExcessKg(station) > 0,
  };
}

function createTotalLine(
  profile: LoadProfile,
  fuelState: FuelState,
  hookState?: HookState,
): LoadLine {
  const { weightKg, cgLongM, cgLatM, weightExcess } = profile[fuelState];
  return {
    label: getStateLabel(fuelState, hookState),
    isTotal: true,
    weightKg,
    armLongM: cgLongM,
    armLatM: cgLatM,
    maxWeightKg: fuelState === 'zeroFuel' ? undefined : profile.envelope.maxWeightKg,
    isExceeded: weightExcess?.limit === 'maxWeight',
  };
}

function createFuelLines(evaluation: FlightEvaluation): { fuel: LoadLine; burn: LoadLine } {
  const { helicopter, flight, weightBalance } = evaluation;
  const createLine = (label: string, weightKg: number): LoadLine => ({
    label,
    note: formatQuantity(
      Math.abs(weightKg) / helicopter.fuelDensityKgPerL,
      DISPLAY_UNITS[helicopter.units].volume,
    ),
    weightKg,
    armLongM: FUEL_TANK.armLongM,
    armLatM: FUEL_TANK.armLatM,
  });
  return {
    fuel: {
      ...createLine('Fuel', flight.fuelTakeoffKg),
      maxWeightKg: getTankCapacityKg(helicopter),
      isExceeded: hasFinding(evaluation, 'tankCapacity'),
    },
    burn: createLine('Fuel burned', weightBalance.landingFuelKg - flight.fuelTakeoffKg),
  };
}

/** Returns the lines after the zero-fuel total, in the order in which the weight changes. */
function createFlightLines(evaluation: FlightEvaluation): LoadLine[] {
  const { internal, attached, hookItem } = evaluation.weightBalance;
  const { fuel, burn } = createFuelLines(evaluation);
  if (!attached || !hookItem) {
    return [fuel, createTotalLine(internal, 'takeoff'), burn, createTotalLine(internal, 'landing')];
  }
  return [
    fuel,
    createTotalLine(internal, 'takeoff', 'released'),
    {
      ...hookItem,
      maxWeightKg: getCargoHook(evaluation.helicopter)?.maxWeightKg,
      isExceeded: hasFinding(evaluation, 'hookLimit'),
    },
    createTotalLine(attached, 'takeoff', 'attached'),
    burn,
    createTotalLine(attached, 'landing', 'attached'),
    { ...hookItem, label: 'Hook load released', weightKg: -hookItem.weightKg },
    createTotalLine(internal, 'landing', 'released'),
  ];
}

function createLoadRow(line: LoadLine, units: Units): LoadRow {
  const { label, note, maxWeightKg, isTotal = false, hasEditedArms = false } = line;
  const { weight, arm, moment } = DISPLAY_UNITS[units];
  // With whole numbers, light equipment items would not add up to the totals.
  const preciseWeight = { ...weight, decimalCount: 1 };
  const { momentLongKgM, momentLatKgM } = sumMoments([line]);
  return {
    label,
    note,
    isTotal,
    hasEditedArms,
    weight: createMeasurement(line.weightKg, preciseWeight),
    limit:
      maxWeightKg === undefined
        ? undefined
        : { max: createMeasurement(maxWeightKg, weight), isExceeded: line.isExceeded ?? false },
    armLong: createMeasurement(line.armLongM, arm),
    momentLong: createMeasurement(momentLongKgM, moment),
    armLat: createLateralMeasurement(line.armLatM, units),
    momentLat: createMeasurement(momentLatKgM, moment),
  };
}

/** Returns the moment table, from the empty weight to the landing weight. */
export function createLoadRows(evaluation: FlightEvaluation): LoadRow[] {
  const { zeroFuelItems, stations, internal, attached } = evaluation.weightBalance;
  const lines: LoadLine[] = [
    ...zeroFuelItems.filter(item => item.source !== 'station'),
    ...stations.filter(station => station.weightKg > 0).map(createStationLine),
    createTotalLine(internal, 'zeroFuel', attached ? 'released' : undefined),
    ...createFlightLines(evaluation),
  ];
  return lines.map(line => createLoadRow(line, evaluation.helicopter.units));
}
