import { buildSampleFleet } from '../../dev/samples/sampleFleet';
import { captureState } from '../support/captureState';
import { getField, openPreview, openTile } from '../support/preview';

captureState('loading-caution', async page => {
  await openPreview(page, buildSampleFleet(1));
  await openTile(page, 'Loading');
});

captureState('loading-keyboard-open', async page => {
  await openPreview(page, buildSampleFleet(1), { keyboard: 'true' });
  await openTile(page, 'Loading');
  await getField(page, 'Rear left').fill('13l0');
});
