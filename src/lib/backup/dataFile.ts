import { z } from 'zod';
import { getStations } from '../aircraft/stations';
import { timestampSchema } from '../records/fieldSchemas';
import { flightSchema } from '../records/flight';
import { helicopterSchema } from '../records/helicopter';
import { sentManifestSchema } from '../records/sentManifest';
import { settingsSchema } from '../records/settings';
import { workingCopySchema } from '../records/workingCopy';

export const FILE_FORMAT = 'hoverline';
export const BYTES_PER_MB = 1_000_000;
export const MAX_FILE_SIZE_BYTES = 40 * BYTES_PER_MB;

const REPEATED_ID_MESSAGE = 'An id is used twice';

function createRecordListSchema<T extends { id: string }>(recordSchema: z.ZodType<T>) {
  return z.array(recordSchema).superRefine((records, context) => {
    const ids = new Set<string>();
    records.forEach(({ id }, index) => {
      if (ids.has(id)) {
        context.addIssue({ code: 'custom', path: [index, 'id'], message: REPEATED_ID_MESSAGE });
      }
      ids.add(id);
    });
  });
}

function hasDistinctValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

/** A repeated id, as after a copy and paste in an editor, would apply a load at the wrong arm. */
const fileHelicopterSchema = helicopterSchema
  .refine(({ equipment }) => hasDistinctValues(equipment.map(({ id }) => id)), {
    path: ['equipment'],
    message: REPEATED_ID_MESSAGE,
  })
  .refine(
    helicopter => hasDistinctValues(getStations(helicopter).map(station => station.stationId)),
    {
      path: ['customStations'],
      message: REPEATED_ID_MESSAGE,
    },
  );

/** The fields that every version of the file has. */
export const fileHeaderSchema = z.object({
  format: z.literal(FILE_FORMAT),
  schemaVersion: z.int().positive(),
});

/** A backup, one part of a backup, or the export of a flight or helicopter. */
export const dataFileSchema = z.object({
  exportedAt: timestampSchema,
  partNumber: z.int().positive(),
  partCount: z.int().positive(),
  /** Null in the export of a flight or helicopter, as is workingCopy. */
  settings: settingsSchema.nullable(),
  workingCopy: workingCopySchema.nullable(),
  helicopters: createRecordListSchema(fileHelicopterSchema),
  flights: createRecordListSchema(flightSchema),
  sentManifests: createRecordListSchema(sentManifestSchema),
  /** rawText is null when the read itself failed. */
  unreadableRecords: z.array(z.object({ key: z.string(), rawText: z.string().nullable() })),
});

export type DataFile = z.infer<typeof dataFileSchema>;
