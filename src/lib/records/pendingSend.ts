import { z } from 'zod';
import { flightSchema } from './flight';
import { helicopterSchema } from './helicopter';
import { sentManifestSchema } from './sentManifest';

/**
 * A send whose outcome is not recorded yet, with the saved records that its manifest was made from.
 * It is stored because the system may close the app while the mail app is open.
 */
export const pendingSendSchema = z.object({
  sentManifest: sentManifestSchema,
  helicopter: helicopterSchema,
  flight: flightSchema,
});

export type PendingSend = z.infer<typeof pendingSendSchema>;
