import { z } from 'zod';
import { envelopeChartDataSchema } from '../charts/envelopeChartData';
import { calendarDateSchema, timestampSchema, unitsSchema } from '../records/fieldSchemas';

const statusSchema = z.enum(['within', 'caution', 'exceeded', 'unknown']);

/** value and text are the same figure, converted to unit and rounded: -0.36 and "0.360 L". */
const measurementSchema = z.object({ value: z.number(), text: z.string(), unit: z.string() });

const entrySchema = z.object({
  label: z.string(),
  content: z.union([measurementSchema, z.string()]),
  note: z.string().optional(),
});

const noticeSchema = z.object({ status: statusSchema, message: z.string() });

/** A total is the sum of the previous total and the rows after it, and its arms are the CG. */
const loadRowSchema = z.object({
  label: z.string(),
  /** The occupant's name, or the volume of fuel. */
  note: z.string().optional(),
  isTotal: z.boolean(),
  hasEditedArms: z.boolean(),
  weight: measurementSchema,
  limit: z.object({ max: measurementSchema, isExceeded: z.boolean() }).optional(),
  armLong: measurementSchema,
  momentLong: measurementSchema,
  armLat: measurementSchema,
  momentLat: measurementSchema,
});

const limitCheckSchema = z.object({
  actual: measurementSchema,
  min: measurementSchema,
  max: measurementSchema,
  status: statusSchema,
});

/** One fuel level, with the hook load attached or released if there is one. */
const stateRowSchema = z.object({
  label: z.string(),
  status: statusSchema,
  statusText: z.string(),
  weight: limitCheckSchema,
  cgLong: limitCheckSchema,
  cgLat: limitCheckSchema,
});

const resultRowSchema = z.object({
  label: z.string(),
  /** Null when there is no figure. marginText then says so and note gives the reason. */
  figure: measurementSchema.extend({ isLowerBound: z.boolean() }).nullable(),
  status: statusSchema,
  marginText: z.string(),
  note: z.string(),
});

/**
 * The content of the preview, the PDF and the CSV. It holds finished figures and wording, so that a
 * stored manifest reads the same after the helicopter, the tables or the app have changed. Stored
 * manifests must keep parsing: add only optional fields.
 */
export const manifestSchema = z.object({
  preparedAt: timestampSchema,
  appVersion: z.string(),
  units: unitsSchema,
  registration: z.string(),
  flightName: z.string(),
  flightDate: calendarDateSchema,
  isChecked: z.boolean(),
  /** Everything that is not green, most severe first. */
  notices: z.array(noticeSchema),
  crew: z.array(entrySchema),
  helicopter: z.array(entrySchema),
  loads: z.array(loadRowSchema),
  /** The items that have no row in loads, because they do not change the empty weight. */
  equipment: z.array(z.object({ label: z.string(), names: z.array(z.string()) })),
  states: z.array(stateRowSchema),
  envelopeChart: envelopeChartDataSchema,
  conditions: z.array(entrySchema),
  corrections: z.array(entrySchema),
  results: z.array(resultRowSchema),
  fuel: z.array(entrySchema),
  /** Empty when the flight has no leg. */
  leg: z.array(entrySchema),
  source: z.string(),
  disclaimer: z.string(),
});

export type Measurement = z.infer<typeof measurementSchema>;
export type Entry = z.infer<typeof entrySchema>;
export type LoadRow = z.infer<typeof loadRowSchema>;
export type LimitCheck = z.infer<typeof limitCheckSchema>;
export type StateRow = z.infer<typeof stateRowSchema>;
export type ResultRow = z.infer<typeof resultRowSchema>;
export type Manifest = z.infer<typeof manifestSchema>;
