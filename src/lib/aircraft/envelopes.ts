import { scaleLinear } from 'd3-scale';
import type { Units } from '../records/fieldSchemas';
import type { Helicopter } from '../records/helicopter';
import weightBalanceData from './data/weightBalance.json';
import { getWeightLimitKg, type PrintedWeight } from './weightLimit';

const { standard, increasedWeight, externalLoad } = weightBalanceData.envelopes;

export interface EnvelopeVertex {
  weightKg: number;
  armM: number;
}

export interface LateralLimits {
  leftM: number;
  rightM: number;
}

export interface Envelope {
  minWeightKg: number;
  maxWeightKg: number;
  /** The polygon, up the forward side and down the aft side. */
  vertices: EnvelopeVertex[];
  /** Clamps weightKg to the envelope, as does getAftLimitM. */
  getForwardLimitM: (weightKg: number) => number;
  getAftLimitM: (weightKg: number) => number;
  lateralLimits: LateralLimits;
  /** Narrower limits that apply only to a landing above aboveWeightKg. */
  heavyLandingLimits: (LateralLimits & { aboveWeightKg: number }) | null;
}

/** Returns one side of the polygon, cut at maxWeightKg, and the function that interpolates it. */
function createSide(printedVertices: EnvelopeVertex[], maxWeightKg: number) {
  const interpolateArmM = scaleLinear(
    printedVertices.map(vertex => vertex.weightKg),
    printedVertices.map(vertex => vertex.armM),
  ).clamp(true);
  return {
    vertices: [
      ...printedVertices.filter(vertex => vertex.weightKg < maxWeightKg),
      { weightKg: maxWeightKg, armM: interpolateArmM(maxWeightKg) },
    ],
    getLimitM: (weightKg: number) => interpolateArmM(Math.min(weightKg, maxWeightKg)),
  };
}

function createEnvelope(table: typeof standard, maxWeight: PrintedWeight, units: Units): Envelope {
  const forwardSide = createSide(table.forward, maxWeight.kg);
  const aftSide = createSide(table.aft, maxWeight.kg);
  const [normalBand, heavyBand] = table.lateral;
  if (!normalBand) {
    throw new RangeError(`The envelope from source=${table.source} has no lateral limits`);
  }
  return {
    minWeightKg: Math.min(...table.forward.map(vertex => vertex.weightKg)),
    maxWeightKg: getWeightLimitKg(maxWeight, units),
    vertices: [...forwardSide.vertices, ...aftSide.vertices.reverse()],
    getForwardLimitM: forwardSide.getLimitM,
    getAftLimitM: aftSide.getLimitM,
    lateralLimits: { leftM: normalBand.leftM, rightM: normalBand.rightM },
    heavyLandingLimits: heavyBand
      ? {
          leftM: heavyBand.leftM,
          rightM: heavyBand.rightM,
          aboveWeightKg: getWeightLimitKg(normalBand.maxWeight, units),
        }
      : null,
  };
}

function createEnvelopePerUnits(table: typeof standard, maxWeight = table.maxWeight) {
  return {
    metric: createEnvelope(table, maxWeight, 'metric'),
    imperial: createEnvelope(table, maxWeight, 'imperial'),
  };
}

const STANDARD = createEnvelopePerUnits(standard);
const INCREASED_WEIGHT = createEnvelopePerUnits(increasedWeight);
const INCREASED_WEIGHT_WITH_HOOK_LOAD = createEnvelopePerUnits(increasedWeight, standard.maxWeight);
const EXTERNAL_LOAD = createEnvelopePerUnits(externalLoad);

/** On a flight with a hook load, the internal weight is at most 2,250 kg on every helicopter. */
export function getInternalEnvelope(
  { hasIncreasedGrossWeight, units }: Helicopter,
  hasHookLoad: boolean,
): Envelope {
  if (!hasIncreasedGrossWeight) {
    return STANDARD[units];
  }
  return hasHookLoad ? INCREASED_WEIGHT_WITH_HOOK_LOAD[units] : INCREASED_WEIGHT[units];
}

export function getExternalEnvelope({ units }: Helicopter): Envelope {
  return EXTERNAL_LOAD[units];
}
