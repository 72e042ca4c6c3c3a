import { FUEL_TANK, getCargoHook } from '../aircraft/stations';
import { FUEL_STATE_LABELS, type FuelState } from '../charts/envelopeChartData';
import type { FlightEvaluation } from '../flight/evaluateFlight';
import { hasFinding } from '../flight/hasFinding';
import { getLoadCases, type LoadCase } from '../flight/loadCases';
import type { Units } from '../records/fieldSchemas';
import { DISPLAY_UNITS } from '../units/displayUnits';
import { formatQuantity } from '../units/format';
import { isAbove, type Rounding } from '../units/rounding';
import { getTankCapacityKg } from '../weightBalance/fuelTank';
import { getStationExcessKg, type LoadedStation } from '../weightBalance/loadedStations';
import { sumMoments, type PointMass } from '../weightBalance/moments';
import type { LoadRow } from './manifest';
import { createLateralMeasurement, createMeasurement } from './measurement';

/** A LoadRow in base units. */
interface LoadLine extends PointMass {
  label: string;
  note?: string;
  isTotal?: boolean;
  hasEditedArms?: boolean;
  maxWeightKg?: number;
  maxWeightRounding?: Rounding;
  isExceeded?: boolean;
}

function createStationLine(station: LoadedStation): LoadLine {
  return {
    ...station,
    note: station.occupantName?.trim() || undefined,
    maxWeightKg: station.maxWeightKg ?? undefined,
    isExceeded: getStationExcessKg(station) > 0,
  };
}

function createTotalLine(loadCase: LoadCase, fuelState: FuelState): LoadLine {
  const { profile, labelSuffix, maxWeightKg } = loadCase;
  const { weightKg, cgLongM, cgLatM } = profile[fuelState];
  return {
    label: FUEL_STATE_LABELS[fuelState] + labelSuffix,
    isTotal: true,
    weightKg,
    armLongM: cgLongM,
    armLatM: cgLatM,
    maxWeightKg: fuelState === 'zeroFuel' ? undefined : maxWeightKg,
    isExceeded: isAbove(weightKg, maxWeightKg),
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
      // As the flight manual does: 427 kg and 941 lb are a full tank.
      maxWeightRounding: 'up',
      isExceeded: hasFinding(evaluation, ['tankCapacity']),
    },
    burn: createLine('Fuel burned', weightBalance.landingFuelKg - flight.fuelTakeoffKg),
  };
}

/** Returns the lines from the zero-fuel total on, in the order in which the weight changes. */
function createFlightLines(evaluation: FlightEvaluation): LoadLine[] {
  const { hookItem } = evaluation.weightBalance;
  const { internal, attached } = getLoadCases(evaluation);
  const { fuel, burn } = createFuelLines(evaluation);
  const inFlightLines =
    attached && hookItem
      ? [
          {
            ...hookItem,
            maxWeightKg: getCargoHook(evaluation.helicopter)?.maxWeightKg,
            isExceeded: hasFinding(evaluation, ['hookLimit']),
          },
          createTotalLine(attached, 'takeoff'),
          burn,
          createTotalLine(attached, 'landing'),
          { ...hookItem, label: 'Hook load released', weightKg: -hookItem.weightKg },
        ]
      : [burn];
  return [
    createTotalLine(internal, 'zeroFuel'),
    fuel,
    createTotalLine(internal, 'takeoff'),
    ...inFlightLines,
    createTotalLine(internal, 'landing'),
  ];
}

function createLoadRow(line: LoadLine, units: Units): LoadRow {
  const { label, note, isTotal = false, hasEditedArms = false } = line;
  const { maxWeightKg, maxWeightRounding = 'down', isExceeded = false } = line;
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
        : { max: createMeasurement(maxWeightKg, weight, maxWeightRounding), isExceeded },
    armLong: createMeasurement(line.armLongM, arm),
    momentLong: createMeasurement(momentLongKgM, moment),
    armLat: createLateralMeasurement(line.armLatM, units),
    momentLat: createMeasurement(momentLatKgM, moment),
  };
}

/** Returns the moment table, from the empty weight to the landing weight. */
export function createLoadRows(evaluation: FlightEvaluation): LoadRow[] {
  const { zeroFuelItems, stations } = evaluation.weightBalance;
  const lines: LoadLine[] = [
    ...zeroFuelItems.filter(item => item.source !== 'station'),
    ...stations.filter(station => station.weightKg > 0).map(createStationLine),
    ...createFlightLines(evaluation),
  ];
  return lines.map(line => createLoadRow(line, evaluation.helicopter.units));
}
