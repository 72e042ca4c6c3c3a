import { z } from 'zod';
import type { Services } from '../../src/lib/services/services';
import { COMMON_BEHAVIORS, FAKE_PLATFORMS } from './behavior';
import { CONNECTIVITY_BEHAVIORS, createFakeConnectivity } from './fakeConnectivity';
import { createFakeDocumentPicker, DOCUMENT_PICKER_BEHAVIORS } from './fakeDocumentPicker';
import { createFakeFiles } from './fakeFiles';
import { createFakeForecast } from './fakeForecast';
import { createFakeLocation, LOCATION_BEHAVIORS } from './fakeLocation';
import { createFakeMail, MAIL_BEHAVIORS } from './fakeMail';
import { createFakePdf } from './fakePdf';
import { createFakeShare } from './fakeShare';
import { createFakeStorage, STORAGE_BEHAVIORS } from './fakeStorage';

/** The initial behavior of each fake. Unknown keys are dropped, so it can parse a URL query. */
export const fakeOptionsSchema = z
  .object({
    platform: z.enum(FAKE_PLATFORMS),
    storage: z.enum(STORAGE_BEHAVIORS),
    location: z.enum(LOCATION_BEHAVIORS),
    connectivity: z.enum(CONNECTIVITY_BEHAVIORS),
    forecast: z.enum(COMMON_BEHAVIORS),
    pdf: z.enum(COMMON_BEHAVIORS),
    files: z.enum(COMMON_BEHAVIORS),
    mail: z.enum(MAIL_BEHAVIORS),
    share: z.enum(COMMON_BEHAVIORS),
    documentPicker: z.enum(DOCUMENT_PICKER_BEHAVIORS),
  })
  .partial();

export type FakeOptions = z.infer<typeof fakeOptionsSchema>;

export type FakeServices = ReturnType<typeof createFakeServices>;

/** As on the phone, forecast is absent unless options.forecast is set. */
export function createFakeServices(options: FakeOptions = {}) {
  const { platform = 'ios' } = options;
  const files = createFakeFiles({ behavior: options.files });

  return {
    storage: createFakeStorage({ behavior: options.storage }),
    location: createFakeLocation({ behavior: options.location }),
    connectivity: createFakeConnectivity({ behavior: options.connectivity }),
    forecast: options.forecast && createFakeForecast({ behavior: options.forecast }),
    pdf: createFakePdf({ files, behavior: options.pdf }),
    files,
    mail: createFakeMail({ files, platform, behavior: options.mail }),
    share: createFakeShare({ files, behavior: options.share }),
    documentPicker: createFakeDocumentPicker({ platform, behavior: options.documentPicker }),
  } satisfies Services;
}
