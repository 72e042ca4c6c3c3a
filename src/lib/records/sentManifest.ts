import { z } from 'zod';
import { manifestSchema } from '../manifest/manifest';
import { idSchema, timestampSchema } from './fieldSchemas';

/** One send of a manifest. It is written once and never changed. */
export const sentManifestSchema = z.object({
  id: idSchema,
  flightId: idSchema,
  sentAt: timestampSchema,
  manifest: manifestSchema,
});

export type SentManifest = z.infer<typeof sentManifestSchema>;
