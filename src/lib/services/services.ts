import type { ConnectivityService } from './connectivityService';
import type { DocumentPickerService } from './documentPickerService';
import type { FileService } from './fileService';
import type { ForecastService } from './forecastService';
import type { LocationService } from './locationService';
import type { MailService } from './mailService';
import type { PdfService } from './pdfService';
import type { ShareService } from './shareService';
import type { StorageService } from './storageService';

/** The device services that an entry point passes to App. */
export interface Services {
  storage: StorageService;
  location: LocationService;
  connectivity: ConnectivityService;
  /** Absent while no weather provider is configured. */
  forecast?: ForecastService;
  pdf: PdfService;
  files: FileService;
  mail: MailService;
  share: ShareService;
  documentPicker: DocumentPickerService;
}
