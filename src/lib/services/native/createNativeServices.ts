import type { Services } from '../services';
import { createNativeConnectivity } from './nativeConnectivity';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeFiles } from './nativeFiles';
import { nativeLocation } from './nativeLocation';
import { nativeMail } from './nativeMail';
import { nativePdf } from './nativePdf';
import { nativeShare } from './nativeShare';
import { createNativeStorage } from './nativeStorage';

/** Call once per process. There is no forecast service, since no weather provider is configured. */
export function createNativeServices(): Services {
  return {
    storage: createNativeStorage(),
    location: nativeLocation,
    connectivity: createNativeConnectivity(),
    pdf: nativePdf,
    files: nativeFiles,
    mail: nativeMail,
    share: nativeShare,
    documentPicker: nativeDocumentPicker,
  };
}
