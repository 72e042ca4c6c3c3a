import { buildSampleFleet } from '../../dev/samples/sampleFleet';
import { captureState } from '../support/captureState';
import { getButton, openPreview } from '../support/preview';

captureState('launch-loading', page => openPreview(page, null, { storage: 'hang' }));

captureState('launch-storage-unreadable', page => openPreview(page, null, { storage: 'fail' }));

captureState('launch-records-unreadable', async page => {
  await openPreview(page, {
    ...buildSampleFleet(1),
    rawEntries: { 'helicopter:truncated': '{"sch' },
  });
  await getButton(page, /could not be read/).click();
});

captureState('launch-unexpected-error', async page => {
  await openPreview(page, buildSampleFleet(1));
  await getButton(page, 'Settings').waitFor();
  // Home rounds numbers when a resize renders it, and React logs the error that this causes.
  page.removeAllListeners('console');
  await page.evaluate('delete Math.sign');
  await page.setViewportSize({ width: 400, height: 800 });
  await getButton(page, 'Restart').waitFor();
});

captureState('disclaimer-first-launch', page => openPreview(page, null));

captureState('disclaimer-after-update', page =>
  openPreview(page, { settings: { disclaimerAcceptedVersion: '0.9.0' } }),
);
