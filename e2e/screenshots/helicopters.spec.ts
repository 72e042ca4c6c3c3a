import { buildSampleFleet } from '../../dev/samples/sampleFleet';
import { captureState } from '../support/captureState';
import { getButton, openPreview } from '../support/preview';
import { swipeLeft } from '../support/swipeLeft';

const { helicopters } = buildSampleFleet(0);

async function openHelicopters(page, storedData = { helicopters }) {
  await openPreview(page, storedData);
  await getButton(page, /^Helicopters,/).click();
}

async function requestDelete(page) {
  await getButton(page, 'Actions for LN-OZZ').click();
  await getButton(page, 'Delete').click();
}

captureState('helicopters-empty', async page => {
  await openHelicopters(page, { helicopters: helicopters.slice(0, 1) });
  await requestDelete(page);
  await page
    .getByRole('dialog', { name: 'Delete LN-OZZ?' })
    .getByRole('button', { name: 'Delete' })
    .click();
});

captureState('helicopters-list', page => openHelicopters(page));

captureState('helicopters-swiped-row', async page => {
  await openHelicopters(page);
  await swipeLeft(page, getButton(page, /^HB-ZZZ,/));
});

captureState('helicopters-row-actions', async page => {
  await openHelicopters(page);
  await getButton(page, 'Actions for LN-OZZ').click();
});

captureState('helicopters-confirm-delete', async page => {
  await openHelicopters(page);
  await requestDelete(page);
});

captureState('helicopters-delete-refused', async page => {
  await openHelicopters(page, buildSampleFleet(16));
  await requestDelete(page);
});
