import { scaleLinear } from 'd3-scale';
import { compact } from 'es-toolkit';
import type { LateralLimits } from '../aircraft/envelopes';
import type { Units } from '../records/fieldSchemas';
import { formatLateralArm } from '../units/format';
import type { WeightBalance } from '../weightBalance/calculateWeightBalance';
import { FUEL_STATE_LABELS } from './envelopeChartData';
import type { EnvelopeMarker } from './envelopeGeometry';

/** Room for half of a limit's label. */
const SIDE_MARGIN = 22;
const FLIGHT_PHASES = ['takeoff', 'landing'] as const;

interface LateralTick {
  x: number;
  label: string;
}

export interface LateralBand {
  left: LateralTick;
  right: LateralTick;
}

/** The lateral CG graph along one horizontal axis, in screen coordinates. */
export interface LateralGeometry {
  centerX: number;
  band: LateralBand;
  /** The narrower limits of a landing above 2,250 kg, where they apply. */
  landingBand: LateralBand | null;
  markers: Omit<EnvelopeMarker, 'y'>[];
}

function listPoints({ internal, attached }: WeightBalance) {
  return compact([attached, internal]).flatMap(profile =>
    FLIGHT_PHASES.map(fuelState => ({ fuelState, state: profile[fuelState] })),
  );
}

/** The axis covers the limits and every point, so that a point far outside stays visible. */
export function createLateralGeometry(
  weightBalance: WeightBalance,
  units: Units,
  width: number,
): LateralGeometry {
  const { envelope, landing } = weightBalance.internal;
  const { lateralLimits } = envelope;
  const points = listPoints(weightBalance);
  const cgsM = points.map(({ state }) => state.cgLatM);
  const getX = scaleLinear(
    [Math.min(lateralLimits.leftM, ...cgsM), Math.max(lateralLimits.rightM, ...cgsM)],
    [SIDE_MARGIN, width - SIDE_MARGIN],
  );
  const createTick = (armM: number) => ({ x: getX(armM), label: formatLateralArm(armM, units) });
  const createBand = ({ leftM, rightM }: LateralLimits) => ({
    left: createTick(leftM),
    right: createTick(rightM),
  });
  return {
    centerX: getX(0),
    band: createBand(lateralLimits),
    landingBand: landing.lateralLimits === lateralLimits ? null : createBand(landing.lateralLimits),
    markers: points.map(({ fuelState, state }) => ({
      x: getX(state.cgLatM),
      fuelState,
      isInside: !state.lateralExcess,
    })),
  };
}

/** Returns the graph in words, for screen readers. */
export function describeLateralChart(weightBalance: WeightBalance, units: Units): string {
  const sentences = listPoints(weightBalance).map(({ fuelState, state }) => {
    const [cg, left, right] = [
      state.cgLatM,
      state.lateralLimits.leftM,
      state.lateralLimits.rightM,
    ].map(armM => formatLateralArm(armM, units));
    return `${FUEL_STATE_LABELS[fuelState]}: ${cg}, ${state.lateralExcess ? 'outside' : 'inside'} ${left} to ${right}.`;
  });
  return ['Lateral CG graph.', ...sentences].join(' ');
}
