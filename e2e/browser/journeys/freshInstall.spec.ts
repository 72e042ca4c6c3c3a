import { expect } from '@playwright/test';
import { getButton, getField, openPreview, test, waitForSelection } from '../../support/preview';

const TOUR_SEATS = ['Front passenger', 'Rear right', 'Rear inner right', 'Rear left'];

/** root is the page, or the frame that holds the app. */
async function typeValues(root, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(root, label).clear();
    await waitForSelection(getField(root, label));
    await getField(root, label).pressSequentially(String(value));
    await getField(root, label).blur();
  }
}

function selectOption(root, groupName, optionName) {
  return root
    .getByRole('radiogroup', { name: groupName, exact: true })
    .getByRole('radio', { name: optionName, exact: true })
    .tap();
}

function openTab(root, name) {
  return root.getByRole('tab', { name, exact: true }).tap();
}

async function openHelicopterForm(root) {
  await getButton(root, 'Accept').tap();
  await getButton(root, 'Create helicopter').tap();
}

/** Completes the open helicopter form, saves it and opens Loading for a new flight. */
async function startFirstFlight(root, { emptyWeight, emptyArm, airIntake = 'Standard intake' }) {
  await typeValues(root, {
    Registration: 'LN-OZZ',
    'Basic empty weight': emptyWeight,
    'Empty longitudinal arm': emptyArm,
  });
  await selectOption(root, 'Air intake', airIntake);
  await getButton(root, 'Save').tap();
  await getButton(root, 'Edit LN-OZZ').waitFor();
  await getButton(root, 'New flight').tap();
}

async function setConditions(root, valuesByLabel) {
  await openTab(root, 'Performance');
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getButton(root, new RegExp(`^${label},`)).tap();
    await typeValues(root, { [label]: value });
    await getButton(root, 'Set').tap();
  }
}

async function expectResult(root, label, expectedText) {
  await expect(root.getByRole('button', { name: `${label}, ${expectedText}` })).toBeVisible();
}

async function expectEnvelopePoint(root, expectedText) {
  await expect(root.getByRole('img', { name: expectedText })).toBeVisible();
}

function boardPassengers(page, weightsLb) {
  const entries = weightsLb.map((weightLb, index) => [TOUR_SEATS[index], weightLb]);
  return typeValues(page, Object.fromEntries(entries));
}

async function sendCheckedManifest(page, expectedText) {
  await openTab(page, 'Manifest');
  await getButton(page, 'Send').tap();
  const composer = page.getByRole('dialog', { name: 'New message' });
  await expect(composer).toContainText('· CHECKED');
  await expect(composer).toContainText(expectedText);
  await getButton(composer, 'Send').tap();
  await page.getByText('Sent manifests').waitFor();
}

async function startNextRotation(page) {
  await openTab(page, 'Loading');
  await getField(page, 'Pilot').waitFor();
  await getButton(page, 'Next rotation').tap();
  await expect(getField(page, TOUR_SEATS[0])).toBeEmpty();
}

async function addEquipmentPreset(page, presetName, lateralArmM) {
  await getButton(page, 'Add equipment').tap();
  await page.getByRole('dialog').getByRole('button', { name: presetName }).tap();
  await typeValues(page, { 'Lateral arm': lateralArmM });
  await getButton(page, 'Done').tap();
}

async function setLegPoint(page, pointName, coordinates) {
  await getButton(page, `${pointName}, not set`).tap();
  await typeValues(page, { Coordinates: coordinates });
  await getButton(page, 'Set point').tap();
}

test('the first run from the entry page reproduces the manual’s loading example', async ({
  page,
}) => {
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await openHelicopterForm(app);
  await startFirstFlight(app, { emptyWeight: 1200, emptyArm: 3.56 });

  await getButton(app, 'Cabin floor').tap();
  await typeValues(app, {
    Pilot: 87.5,
    'Front passenger': 87.5,
    'Rear right': 75,
    'Rear inner right': 75,
    'Right hold': 20,
    'Left hold': 80,
    'Rear hold': 50,
    'Rear cabin floor': 50,
    'Take-off fuel': 427,
  });
  // 7,070.6 kg·m / 2,152 kg. The manual rounds each moment, and prints 3.285 m.
  await expectEnvelopePoint(app, 'Take-off: 2,152 kg at 3.286 m, inside');

  await setConditions(app, { 'Pressure altitude': 10000, OAT: 20 });
  await expectResult(app, 'OGE max weight', '2,105 kg, Warning: 47 kg over');
  await expectResult(app, 'IGE max weight', '2,250 kg, OK');
});

// Arms: front 61.02 in, rear 100 in, fuel 136.81 in. Fuel at 0.79 kg/L weighs 6.593 lb/US gal.
test('a tour pilot sends a manifest for each of five rotations in lb and US gal', async ({
  page,
}) => {
  test.slow();
  await openPreview(page, null);
  await openHelicopterForm(page);
  await selectOption(page, 'Units', 'lb · in · US gal');
  await startFirstFlight(page, { emptyWeight: 2850, emptyArm: 137 });
  await selectOption(page, 'Unit of Take-off fuel', 'US gal');
  await selectOption(page, 'Unit of Planned burn', 'US gal');
  await typeValues(page, { Pilot: 185, 'Take-off fuel': 100, 'Planned burn': 20 });
  await boardPassengers(page, [140, 200, 160, 170]);
  await setConditions(page, { 'Pressure altitude': 4800, OAT: 30 });
  await sendCheckedManifest(page, 'Take-off: 4,364 lb, CG 126.82 in');

  await startNextRotation(page);
  await boardPassengers(page, [120, 180, 175]);
  await sendCheckedManifest(page, 'Take-off: 4,037 lb, CG 127.98 in');

  // The forward limit is 124.80 in. Moving the heaviest passenger aft restores the CG.
  await startNextRotation(page);
  await boardPassengers(page, [280, 200, 190, 120]);
  await expectEnvelopePoint(page, 'Take-off: 4,221 lb at 124.14 in, outside');
  await expect(getButton(page, /^Warning: Take-off CG is .* too far forward/)).toBeVisible();
  await getButton(page, 'Swap seats').tap();
  await getButton(page, 'Front passenger: 280 lb').tap();
  await getButton(page, 'Rear left: 120 lb').tap();
  await sendCheckedManifest(page, 'Take-off: 4,221 lb, CG 125.62 in');

  await startNextRotation(page);
  await expect(getField(page, 'Take-off fuel')).toHaveValue('40');
  await typeValues(page, { 'Take-off fuel': 110 });
  await boardPassengers(page, [130, 150, 160, 170]);
  await sendCheckedManifest(page, 'Take-off: 4,370 lb, CG 127.43 in');

  await startNextRotation(page);
  await boardPassengers(page, [165, 190]);
  await sendCheckedManifest(page, 'Take-off: 3,983 lb, CG 128.53 in');

  await getButton(page, 'Back').tap();
  await getButton(page, 'Flights, 5').tap();
  await expect(page.getByRole('button', { name: /take-off .* lb, sent/ })).toHaveCount(5);
});

test('a lifting pilot trades fuel against hook load at 7,000 ft and +28 °C', async ({ page }) => {
  await openPreview(page, null);
  await openHelicopterForm(page);
  await selectOption(page, 'Cargo hook', 'Swing');
  await typeValues(page, { 'Hook arm': 3.4 });
  await addEquipmentPreset(page, 'Left doors', -0.9);
  await addEquipmentPreset(page, 'Right doors', 0.9);
  await startFirstFlight(page, { emptyWeight: 1290, emptyArm: 3.5, airIntake: 'Sand filter' });
  await typeValues(page, { Pilot: 85, 'Take-off fuel': 250, 'Hook load': 700 });
  await page.getByRole('switch', { name: 'Left doors' }).tap();
  await page.getByRole('switch', { name: 'Right doors' }).tap();

  // Chart: 2,319 kg at +20 °C and 2,197 kg at +30 °C give 2,221.4 kg.
  // Weight: 1,290 − 14.62 − 16.31 + 85 + 250 + 700 = 2,294.07 kg.
  await setConditions(page, { 'Pressure altitude': 7000, OAT: 28 });
  await expectResult(page, 'OGE max weight', '2,221 kg, Warning: 73 kg over');

  await openTab(page, 'Loading');
  await getButton(page, 'Max hook load').tap();
  await expect(getField(page, 'Hook load')).toHaveValue('627');
  await typeValues(page, { 'Hook load': 700 });
  await getButton(page, 'Max fuel').tap();
  await expect(getField(page, 'Take-off fuel')).toHaveValue('177');

  // 15 NM at 60 kt and 161.2 kg/h need 40.3 kg.
  await openTab(page, 'E6B');
  await setLegPoint(page, 'Departure', '46.25, 7.3');
  await setLegPoint(page, 'Destination', '46.5, 7.3');
  await typeValues(page, { TAS: 60 });
  await getButton(page, 'Use leg fuel: 41 kg').tap();
  await sendCheckedManifest(page, 'Take-off, load attached: 2,221 kg');
});

test('a student reproduces the manual’s climb example and moves the ceiling', async ({ page }) => {
  await openPreview(page, null);
  await openHelicopterForm(page);
  await startFirstFlight(page, { emptyWeight: 1300, emptyArm: 3.5 });
  await typeValues(page, {
    Pilot: 90,
    'Front passenger': 90,
    'Rear right': 120,
    'Take-off fuel': 400,
  });
  await setConditions(page, { 'Pressure altitude': 8000, OAT: 15 });

  // 2,000 kg / 0.7428. The manual prints 1,560 ft/min, up to 20 ft/min above its own curves.
  await getButton(page, /^Rate of climb, 1,5[456]0 ft\/min/).tap();
  await expect(page.getByRole('dialog')).toContainText('2,693 kg');
  await getButton(page, 'Close').tap();

  // The OGE chart at +15 °C: 2,027 kg at 11,500 ft and 1,986 kg at 12,000 ft.
  await getButton(page, /^OGE ceiling, 11,820 ft/).tap();
  // At +25 °C: 2,009 kg at 10,500 ft and 1,968 kg at 11,000 ft.
  await expect(page.getByRole('dialog')).toContainText(/10\s°C warmer\s*10,600\sft/);
  await getButton(page, 'Close').tap();
  await setConditions(page, { OAT: 25 });
  await expectResult(page, 'OGE ceiling', '10,600 ft');
});
