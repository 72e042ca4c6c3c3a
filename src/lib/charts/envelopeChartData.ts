import { z } from 'zod';
import type { FlightEvaluation } from '../flight/evaluateFlight';
import { getLoadCases, type LoadCase } from '../flight/loadCases';
import { unitsSchema } from '../records/fieldSchemas';
import { formatArm, formatWeight } from '../units/format';
import { isAbove } from '../units/rounding';
import { isInsideEnvelope } from '../weightBalance/loadState';

export const FUEL_STATES = ['takeoff', 'landing', 'zeroFuel'] as const;
export type FuelState = (typeof FUEL_STATES)[number];

export const FUEL_STATE_LABELS: Record<FuelState, string> = {
  takeoff: 'Take-off',
  landing: 'Landing',
  zeroFuel: 'Zero fuel',
};

const vertexSchema = z.object({ weightKg: z.number(), armM: z.number() });

const seriesSchema = z.object({
  /** internal is a flight without a hook load. One with a hook load has the other two series. */
  kind: z.enum(['internal', 'attached', 'released']),
  maxWeightKg: z.number(),
  vertices: z.array(vertexSchema),
  /** In the order of FUEL_STATES. isInside covers the weight and both CGs. */
  points: z.array(vertexSchema.extend({ fuelState: z.enum(FUEL_STATES), isInside: z.boolean() })),
});

/** Everything that the CG envelope graph shows. It is plain data, so that a manifest can store it. */
export const envelopeChartDataSchema = z.object({
  units: unitsSchema,
  series: z.array(seriesSchema),
  /** Set when the OGE limit is the maximum weight with a hook load attached. */
  ogeLimitKg: z.number().optional(),
});

export type EnvelopeSeries = z.infer<typeof seriesSchema>;
export type EnvelopeChartData = z.infer<typeof envelopeChartDataSchema>;

function createSeries(
  kind: EnvelopeSeries['kind'],
  { profile, maxWeightKg }: LoadCase,
): EnvelopeSeries {
  return {
    kind,
    maxWeightKg: profile.envelope.maxWeightKg,
    vertices: profile.envelope.vertices,
    points: FUEL_STATES.map(fuelState => {
      const state = profile[fuelState];
      return {
        fuelState,
        weightKg: state.weightKg,
        armM: state.cgLongM,
        isInside: isInsideEnvelope(state) && !isAbove(state.weightKg, maxWeightKg),
      };
    }),
  };
}

export function createEnvelopeChartData(evaluation: FlightEvaluation): EnvelopeChartData {
  const { units } = evaluation.helicopter;
  const { internal, attached } = getLoadCases(evaluation);
  if (!attached) {
    return { units, series: [createSeries('internal', internal)] };
  }
  const isOgeLimiting = attached.maxWeightKg < attached.profile.envelope.maxWeightKg;
  return {
    units,
    series: [createSeries('attached', attached), createSeries('released', internal)],
    ogeLimitKg: isOgeLimiting ? attached.maxWeightKg : undefined,
  };
}

/** Returns the graph in words, for screen readers. */
export function describeEnvelopeChart({ units, series }: EnvelopeChartData): string {
  const sentences = series.flatMap(({ kind, points }) =>
    points.map(({ fuelState, weightKg, armM, isInside }) => {
      const name = FUEL_STATE_LABELS[fuelState] + (kind === 'internal' ? '' : `, load ${kind}`);
      return `${name}: ${formatWeight(weightKg, units)} at ${formatArm(armM, units)}, ${isInside ? 'inside' : 'outside'}.`;
    }),
  );
  return ['CG envelope graph.', ...sentences].join(' ');
}
