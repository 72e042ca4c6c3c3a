import { buildFlight, buildHelicopter } from '../../../dev/samples/buildRecords';
import { buildFileText, importText } from '../../../dev/testing/dataFiles';
import { launchStore } from '../../../dev/testing/launchStore';
import { APP_VERSION } from '../appInfo';
import { DEFAULT_SETTINGS } from '../records/settings';
import { encodeRecord } from '../storage/recordCodec';
import { editActiveFlight } from '../store/workingCopyActions';

const storedRecords = { helicopters: [buildHelicopter()], flights: [buildFlight()] };
const otherHelicopter = buildHelicopter({ id: 'helicopter-2' });
const otherFlight = buildFlight({ id: 'flight-2', helicopterId: 'helicopter-2' });

const backupText = buildFileText({
  settings: {
    ...DEFAULT_SETTINGS,
    recipientEmail: 'ops@example.com',
    disclaimerAcceptedVersion: '0.9.0',
    hasRequestedLocationPermission: true,
    activeHelicopterId: 'helicopter-2',
    activeFlightId: 'flight-2',
  },
  workingCopy: {
    flight: { ...otherFlight, hookLoadKg: 900, status: 'checked' },
    invalidEntries: {},
  },
  helicopters: [otherHelicopter],
  flights: [otherFlight],
});

test('activates an imported helicopter when none is active', async () => {
  const store = await launchStore({});

  await importText(store, buildFileText({ helicopters: [otherHelicopter] }));

  expect(store.getState().settings.activeHelicopterId).toBe('helicopter-2');
});

test('keeps the active flight and its unsaved edits', async () => {
  const store = await launchStore(storedRecords);
  editActiveFlight(store, { fuelTakeoffKg: 222 });

  await importText(store, backupText, { shouldReplacePreferences: true });

  expect(store.getState()).toMatchObject({
    settings: { activeHelicopterId: 'helicopter-1', activeFlightId: 'flight-1' },
    workingCopy: { flight: { id: 'flight-1', fuelTakeoffKg: 222 } },
  });
});

test('keeps the stored edits of an active flight whose helicopter is unreadable', async () => {
  const editsText = encodeRecord({ flight: buildFlight({ oatC: 30 }), invalidEntries: {} });
  const rawEntries = { 'helicopter:helicopter-1': '{"sch', 'workingCopy:0': editsText };
  const store = await launchStore({ ...storedRecords, rawEntries });

  await importText(store, backupText);

  expect(store.storage.entries.get('workingCopy:0')).toBe(editsText);
});

test('activates the backup’s flight when the stored ids name deleted records', async () => {
  const store = await launchStore({ settings: { activeHelicopterId: 'x', activeFlightId: 'y' } });

  await importText(store, backupText);

  expect(store.getState().savedFlight).toEqual(otherFlight);
});

test('does not activate a flight of a helicopter that is not active', async () => {
  const store = await launchStore({ helicopters: [buildHelicopter()] });

  await importText(store, backupText);

  expect(store.getState()).toMatchObject({ savedFlight: null, settings: { activeFlightId: null } });
});

test('closes the active flight when the file moves it to another helicopter', async () => {
  const store = await launchStore(storedRecords);
  const flight = buildFlight({ helicopterId: 'helicopter-2', updatedAt: '2027-02-01T00:00:00Z' });

  await importText(store, buildFileText({ helicopters: [otherHelicopter], flights: [flight] }));

  expect(store.getState().savedFlight).toBeNull();
});

test('restores unsaved edits as a draft, whatever status the file gives them', async () => {
  const store = await launchStore({});

  await importText(store, backupText);

  expect(store.getState().workingCopy.flight).toMatchObject({ hookLoadKg: 900, status: 'draft' });
});

test.each([
  [true, 'ops@example.com'],
  [false, ''],
])('shouldReplacePreferences=%s gives recipientEmail=%j', async (shouldReplace, expected) => {
  const store = await launchStore({});

  await importText(store, backupText, { shouldReplacePreferences: shouldReplace });

  expect(store.getState().settings.recipientEmail).toBe(expected);
});

test('keeps the settings that belong to the phone', async () => {
  const store = await launchStore({});

  await importText(store, backupText, { shouldReplacePreferences: true });

  expect(store.getState().settings).toMatchObject({
    disclaimerAcceptedVersion: APP_VERSION,
    hasRequestedLocationPermission: false,
  });
});
