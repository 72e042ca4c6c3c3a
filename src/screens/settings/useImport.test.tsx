import { screen } from '@testing-library/react-native';
import { buildFlight, buildHelicopter } from '../../../dev/samples/buildRecords';
import { buildFileText, getStoredJson } from '../../../dev/testing/dataFiles';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressElement } from '../../../dev/testing/userActions';

const helicopters = [buildHelicopter()];
const text = buildFileText({ helicopters, flights: [buildFlight()] });
const olderText = buildFileText({
  helicopters: [buildHelicopter({ basicEmptyWeightKg: 1250, updatedAt: '2026-01-01T00:00:00Z' })],
  flights: [buildFlight()],
});

async function pickFile(file) {
  const services = await renderApp({ helicopters });
  services.documentPicker.setFile(file);
  await pressButton('Settings');
  await pressButton(/^Import a file/);
  return services;
}

test('shows what will be added and skipped before it writes anything', async () => {
  const { storage } = await pickFile({ text });

  expect(screen.getByText('Add 1 flight')).toBeOnTheScreen();
  expect(screen.getByText('Skip 1 helicopter')).toBeOnTheScreen();
  expect(storage.writtenKeys).toEqual([]);
});

test('has nothing to import the second time', async () => {
  await pickFile({ text });
  await pressButton('Import');

  await pressButton(/^Import a file/);

  expect(screen.getByText('Nothing to import')).toBeOnTheScreen();
});

test('keeps a newer helicopter by default', async () => {
  const services = await pickFile({ text: olderText });

  await pressButton('Import');

  expect(getStoredJson(services, 'helicopter:helicopter-1').basicEmptyWeightKg).toBe(1200);
});

test('replaces a newer helicopter on request', async () => {
  const services = await pickFile({ text: olderText });

  await pressElement('switch', 'Replace anyway');
  await pressButton('Import');

  expect(getStoredJson(services, 'helicopter:helicopter-1').basicEmptyWeightKg).toBe(1250);
});

test.each([
  ['The file is too large', { text, sizeBytes: 40_000_001 }],
  ['The file is cut short or damaged', { text: text.slice(0, -20) }],
  ['Not a Hoverline file', { text: '%PDF-1.7' }],
  ['The file is from a newer version', { text: '{"format":"hoverline","schemaVersion":2}' }],
])('refuses with "%s" and writes nothing', async (expectedTitle, file) => {
  const { storage } = await pickFile(file);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(storage.writtenKeys).toEqual([]);
});

test('a failed import completes when it is retried', async () => {
  const { storage } = await pickFile({ text });
  storage.behavior = 'failWrites';
  await pressButton('Import');
  storage.behavior = 'succeed';

  await pressButton('Try again');

  expect(storage.entries.has('flight:flight-1')).toBe(true);
});

test('reports a checked flight that was imported as a draft', async () => {
  const check = { status: 'checked', checkedHelicopterUpdatedAt: helicopters[0].updatedAt };
  await pickFile({ text: buildFileText({ flights: [buildFlight({ ...check, stations: [] })] }) });

  await pressButton('Import');

  expect(screen.getByText('1 flight imported as draft')).toBeOnTheScreen();
});
