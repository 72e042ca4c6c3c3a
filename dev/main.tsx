import { createRoot } from 'react-dom/client';
import { z } from 'zod';
import { App } from '../src/App';
import { createFakeServices, fakeOptionsSchema } from './fakes/createFakeServices';
import { connectMessageSheets } from './preview/connectMessageSheets';
import { createPreviewStorage } from './preview/createPreviewStorage';
import './preview/preview.css';
import { selectBrowserFile } from './preview/selectBrowserFile';
import { simulateKeyboard } from './preview/simulateKeyboard';
import { simulateTextScale } from './preview/simulateTextScale';

/** The query parameters, which docs/development.md lists. */
const querySchema = fakeOptionsSchema.extend({
  sampleDays: z.coerce.number().int().positive().optional(),
  textScale: z.coerce.number().positive().optional(),
  keyboard: z.stringbool().optional(),
});

const query = querySchema.parse(Object.fromEntries(new URLSearchParams(location.search)));
const rootElement = document.body.appendChild(
  Object.assign(document.createElement('div'), { id: 'root' }),
);

const services = {
  // By default the composer and the share sheet stay open until the user closes them.
  ...createFakeServices({ mail: 'hang', share: 'hang', ...query }),
  storage: createPreviewStorage({ behavior: query.storage, sampleDayCount: query.sampleDays }),
};
services.documentPicker.selectFile = selectBrowserFile;
connectMessageSheets(services);

if (query.textScale) {
  simulateTextScale(query.textScale);
}
if (query.keyboard) {
  simulateKeyboard(rootElement);
}

createRoot(rootElement).render(<App services={services} />);
