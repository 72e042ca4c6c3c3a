import { FUEL_TANK } from '../aircraft/stations';
import type { WeightBalance } from './calculateWeightBalance';
import type { LoadState } from './loadState';
import { sumMoments, type MomentSum, type PointMass } from './moments';

/** The arms of a total are its CG. */
interface MomentRow extends PointMass, MomentSum {
  label: string;
  isTotal: boolean;
}

function createItemRow(label: string, mass: PointMass): MomentRow {
  const { armLongM, armLatM } = mass;
  return { label, isTotal: false, armLongM, armLatM, ...sumMoments([mass]) };
}

function createTotalRow(label: string, state: LoadState): MomentRow {
  const { weightKg, momentLongKgM, momentLatKgM, cgLongM: armLongM, cgLatM: armLatM } = state;
  return { label, isTotal: true, weightKg, armLongM, armLatM, momentLongKgM, momentLatKgM };
}

/** Returns the rows in the order of a calculation by hand, each total after the items it adds. */
export function listMomentRows(weightBalance: WeightBalance): MomentRow[] {
  const { zeroFuelItems, hookItem, internal, attached } = weightBalance;
  const { zeroFuel, takeoff, landing } = internal;
  const suffix = attached ? ', released' : '';
  const internalRows = [
    ...zeroFuelItems.map(item => createItemRow(item.label, item)),
    createTotalRow('Zero fuel', zeroFuel),
    createItemRow('Fuel', { ...FUEL_TANK, weightKg: takeoff.weightKg - zeroFuel.weightKg }),
    createTotalRow(`Take-off${suffix}`, takeoff),
    createItemRow('Burn', { ...FUEL_TANK, weightKg: landing.weightKg - takeoff.weightKg }),
    createTotalRow(`Landing${suffix}`, landing),
  ];
  if (!hookItem || !attached) {
    return internalRows;
  }
  return internalRows.concat(
    createItemRow(hookItem.label, hookItem),
    createTotalRow('Take-off, attached', attached.takeoff),
    createTotalRow('Landing, attached', attached.landing),
  );
}
