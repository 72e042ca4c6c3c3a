import { SURVEY_HELICOPTER } from '../../dev/samples/sampleFleet';
import { captureState } from '../support/captureState';
import { getButton, getField, openPreview } from '../support/preview';

const helicopter = {
  ...SURVEY_HELICOPTER,
  cargoHook: 'swing',
  cargoHookArmLongM: 3.38,
  customStations: [
    { id: 'basket', label: 'Left basket', armLongM: 3.2, armLatM: -1.3, maxWeightKg: 90 },
  ],
};

async function openNewForm(page) {
  await openPreview(page, {});
  await getButton(page, 'Create helicopter').click();
}

async function openFilledForm(page, query = {}) {
  await openPreview(page, { helicopters: [helicopter] }, query);
  await getButton(page, /^Helicopters,/).click();
  await getButton(page, 'Edit LN-OZZ').click();
}

captureState('helicopter-edit-new', page => openNewForm(page));

captureState('helicopter-edit-filled', page => openFilledForm(page));

captureState('helicopter-edit-equipment-list', async page => {
  await openFilledForm(page);
  await getButton(page, 'Add station').scrollIntoViewIfNeeded();
});

captureState('helicopter-edit-field-errors', async page => {
  await openNewForm(page);
  await getField(page, 'Basic empty weight').fill('2890');
  await getField(page, 'Empty longitudinal arm').fill('139.4');
  await getButton(page, 'Save').click();
  await page.getByText(/is unusual/).waitFor();
});

captureState('helicopter-edit-presets', async page => {
  await openFilledForm(page);
  await getButton(page, 'Add equipment').click();
});

captureState('helicopter-edit-equipment-editor', async page => {
  await openFilledForm(page);
  await getButton(page, 'Add equipment').click();
  await getButton(page, /^Left doors,/).click();
});

captureState('helicopter-edit-station-editor', async page => {
  await openFilledForm(page);
  await getButton(page, /^Left basket,/).click();
});

captureState('helicopter-edit-discard-changes', async page => {
  await openFilledForm(page);
  await getField(page, 'Basic empty weight').fill('1291');
  await getButton(page, 'Back').click();
});

captureState('helicopter-edit-save-failed', async page => {
  await openFilledForm(page, { storage: 'failWrites' });
  await getField(page, 'Basic empty weight').fill('1291');
  await getButton(page, 'Save').click();
});
