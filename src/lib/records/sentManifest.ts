import { v4 as createId } from 'uuid';
import { z } from 'zod';
import { manifestSchema, type Manifest } from '../manifest/manifest';
import { idSchema, timestampSchema } from './fieldSchemas';

/** One send of a manifest. It is written once and never changed. */
export const sentManifestSchema = z.object({
  id: idSchema,
  flightId: idSchema,
  sentAt: timestampSchema,
  manifest: manifestSchema,
});

export type SentManifest = z.infer<typeof sentManifestSchema>;

export function createSentManifest(flightId: string, manifest: Manifest): SentManifest {
  return { id: createId(), flightId, sentAt: new Date().toISOString(), manifest };
}
