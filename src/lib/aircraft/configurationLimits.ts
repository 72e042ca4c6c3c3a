import type { Units } from '../records/fieldSchemas';
import type { Helicopter } from '../records/helicopter';
import weightBalanceData from './data/weightBalance.json';
import { getWeightLimitKg } from './weightLimit';

const { envelopes, stations } = weightBalanceData;

/** Returns the limit without a hook load. */
export function getMaxGrossWeightKg({
  hasIncreasedGrossWeight,
  units,
}: Pick<Helicopter, 'hasIncreasedGrossWeight' | 'units'>): number {
  const { maxWeight } = hasIncreasedGrossWeight ? envelopes.increasedWeight : envelopes.standard;
  return getWeightLimitKg(maxWeight, units);
}

export function getHookLimitKg(cargoHook: keyof typeof stations.cargoHooks, units: Units): number {
  return getWeightLimitKg(stations.cargoHooks[cargoHook].maxWeight, units);
}
