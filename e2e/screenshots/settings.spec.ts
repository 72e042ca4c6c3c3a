import { buildSampleFleet, SURVEY_HELICOPTER } from '../../dev/samples/sampleFleet';
import { buildFileText } from '../../dev/testing/dataFiles';
import { DEFAULT_SETTINGS } from '../../src/lib/records/settings';
import { captureState } from '../support/captureState';
import { getButton, getField, openPreview } from '../support/preview';
import { openSettings, pickImportFile } from '../support/settings';

const fleet = buildSampleFleet(16);
const settings = { ...DEFAULT_SETTINGS, recipientEmail: 'ops@example.com' };
const backupText = buildFileText({ ...fleet, settings });

async function openAbout(page) {
  await openSettings(page, {});
  await getButton(page, /^About/).click();
}

captureState('settings-default', page => openSettings(page, fleet));

captureState('settings-invalid-email', async page => {
  await openSettings(page, fleet);
  await getField(page, 'Recipient email').fill('ops@example');
  await getField(page, 'Recipient email').blur();
});

captureState('settings-keyboard-open', async page => {
  await openSettings(page, { settings: { units: 'imperial' } }, { keyboard: 'true' });
  await getField(page, 'Default fuel density').fill('0.8');
});

captureState('settings-restore-preview', async page => {
  await openSettings(page, {});
  await pickImportFile(page, backupText);
});

captureState('settings-restore-conflicts', async page => {
  const { helicopters, flights } = buildSampleFleet(15);
  const updatedAt = '2027-01-06T08:00:00.000Z';
  await openSettings(page, {
    helicopters: helicopters.with(0, { ...SURVEY_HELICOPTER, basicEmptyWeightKg: 1291, updatedAt }),
    flights: flights.with(1, { ...flights[1], updatedAt: '2027-01-03T08:00:00.000Z' }),
  });
  await pickImportFile(page, backupText);
});

captureState('settings-restore-refused', async page => {
  await openSettings(page, fleet);
  await pickImportFile(page, backupText.slice(0, 2000));
});

captureState('settings-confirm-reset', async page => {
  await openSettings(page, fleet);
  await getButton(page, /^Reset all data/).click();
});

captureState('settings-confirm-reset-after-backup', async page => {
  await openSettings(page, fleet, { mail: 'save' });
  await getButton(page, /^Reset all data/).click();
  await getButton(page, 'Back up first').click();
  await page.getByText(/^Check that the backup/).waitFor();
});

captureState('export-format', async page => {
  await openPreview(page, fleet);
  await getButton(page, /^Helicopters,/).click();
  await getButton(page, 'Actions for LN-OZZ').click();
  await getButton(page, 'Send by email').click();
});

captureState('settings-about', openAbout);

captureState('settings-about-sources', async page => {
  await openAbout(page);
  await page.getByText('Chart limits').scrollIntoViewIfNeeded();
});

captureState('settings-about-licences', async page => {
  await openAbout(page);
  await getButton(page, /IBM Plex Sans/).scrollIntoViewIfNeeded();
});

captureState('settings-about-licence-text', async page => {
  await openAbout(page);
  await getButton(page, /^MIT,/).click();
});
