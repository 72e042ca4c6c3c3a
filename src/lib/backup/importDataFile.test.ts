import { range } from 'es-toolkit';
import { buildFlight, buildHelicopter } from '../../../dev/samples/buildRecords';
import { buildSentManifest } from '../../../dev/samples/buildSentManifest';
import { buildFileText, getStoredJson, importText } from '../../../dev/testing/dataFiles';
import { launchStore, relaunchStore } from '../../../dev/testing/launchStore';
import { checkFlight, getFlightStatus } from '../flight/flightStatus';
import { DEFAULT_SETTINGS } from '../records/settings';
import { selectActiveHelicopter } from '../store/selectors';
import { editActiveFlight } from '../store/workingCopyActions';

const FLIGHT_KEY = 'flight:flight-1';
const EARLIER = '2027-01-03T08:00:00.000Z';
const LATER = '2027-01-05T08:00:00.000Z';

const helicopter = buildHelicopter();
const flight = checkFlight(helicopter, buildFlight());
const records = { helicopters: [helicopter], flights: [flight] };
/** With flight's 85 kg pilot and 300 kg of fuel, it is 135 kg over the 2,250 kg limit. */
const heavyHelicopter = { ...helicopter, basicEmptyWeightKg: 2000 };

function getActiveStatus(store) {
  const state = store.getState();
  return getFlightStatus(selectActiveHelicopter(state), state.savedFlight);
}

describe('a record that is already stored', () => {
  test.each([
    ['is replaced by a newer one', LATER, {}, 'From the file'],
    ['is kept against an older one', EARLIER, {}, flight.name],
    ['is kept against an edit with the same updatedAt', flight.updatedAt, {}, flight.name],
    [
      'is replaced by an older one on request',
      EARLIER,
      { shouldReplaceNewer: true },
      'From the file',
    ],
  ])('%s', async (_title, updatedAt, options, expectedName) => {
    const store = await launchStore(records);
    const flights = [{ ...flight, name: 'From the file', updatedAt }];

    await importText(store, buildFileText({ flights }), options);

    expect(getStoredJson(store, FLIGHT_KEY).name).toBe(expectedName);
    expect(store.getState().savedFlight.name).toBe(expectedName);
  });

  test('is never overwritten while it is unreadable', async () => {
    const store = await launchStore({ rawEntries: { [FLIGHT_KEY]: '{"sch' } });

    await importText(store, buildFileText(records), { shouldReplaceNewer: true });

    expect(store.storage.entries.get(FLIGHT_KEY)).toBe('{"sch');
  });

  test('is never overwritten when its read fails', async () => {
    const store = await launchStore(records);
    store.storage.behavior = 'failReads';

    await importText(store, buildFileText({ flights: [{ ...flight, updatedAt: LATER }] }));

    expect(store.storage.writtenKeys).toEqual([]);
  });

  test('is kept, with its edits, while it has unsaved edits', async () => {
    const store = await launchStore(records);
    editActiveFlight(store, { fuelTakeoffKg: 222 });

    await importText(store, buildFileText({ flights: [{ ...flight, updatedAt: LATER }] }));

    expect(store.getState()).toMatchObject({
      savedFlight: flight,
      workingCopy: { flight: { fuelTakeoffKg: 222 } },
    });
  });
});

describe('a checked flight', () => {
  test('in the file stays checked when it passes', async () => {
    const store = await launchStore({});

    await importText(store, buildFileText(records));

    expect(getStoredJson(store, FLIGHT_KEY).status).toBe('checked');
  });

  test.each([
    ['it fails on the file’s helicopter', [], [heavyHelicopter]],
    ['it fails on the stored helicopter that is kept', [heavyHelicopter], [helicopter]],
    ['its helicopter is missing', [], []],
  ])('in the file becomes a draft when %s', async (_title, storedHelicopters, helicopters) => {
    const store = await launchStore({ helicopters: storedHelicopters });

    const result = await importText(store, buildFileText({ helicopters, flights: [flight] }));

    expect(getStoredJson(store, FLIGHT_KEY).status).toBe('draft');
    expect(result.failedCheckCount).toBe(1);
  });

  test.each([
    ['a newer helicopter', { ...helicopter, updatedAt: LATER }],
    ['a helicopter that fails it under the same updatedAt', heavyHelicopter],
  ])('in storage becomes a draft on importing %s', async (_title, fileHelicopter) => {
    const store = await launchStore(records);

    await importText(store, buildFileText({ helicopters: [fileHelicopter] }), {
      shouldReplaceNewer: true,
    });

    expect(getActiveStatus(store)).toBe('draft');
  });
});

describe('an import of six writes', () => {
  const options = { shouldReplaceNewer: true, shouldReplacePreferences: true };
  const text = buildFileText({
    settings: { ...DEFAULT_SETTINGS, units: 'imperial' },
    helicopters: [heavyHelicopter],
    flights: range(501).map(index => ({ ...flight, id: `imported-${index}` })),
    sentManifests: [buildSentManifest()],
  });

  async function importWithFailedWrite(failedWriteIndex) {
    const store = await launchStore(records);
    const { setMany } = store.storage;
    let writeIndex = 0;
    store.storage.setMany = entries =>
      writeIndex++ === failedWriteIndex ? Promise.reject(new Error('Disk full')) : setMany(entries);
    await expect(importText(store, text, options)).rejects.toThrow('Disk full');
    return store;
  }

  test('writes nothing when it is repeated', async () => {
    const store = await launchStore(records);
    await importText(store, text, options);
    store.storage.writtenKeys = [];

    await importText(store, text, options);

    expect(store.storage.writtenKeys).toEqual([]);
  });

  test.each(range(6))('leaves the state equal to storage when write %i fails', async index => {
    const store = await importWithFailedWrite(index);

    const relaunchedStore = await relaunchStore(store.storage);

    const { settings, helicopters, savedFlight, flightCount } = relaunchedStore.getState();
    expect(store.getState()).toMatchObject({ settings, helicopters, savedFlight, flightCount });
  });

  test.each(range(6))('leaves no overweight flight checked when write %i fails', async index => {
    const store = await importWithFailedWrite(index);

    const { basicEmptyWeightKg } = selectActiveHelicopter(store.getState());

    expect([basicEmptyWeightKg, getActiveStatus(store)]).not.toEqual([2000, 'checked']);
  });

  test.each(range(6))('is completed by a retry when write %i fails', async index => {
    const expectedStore = await launchStore(records);
    await importText(expectedStore, text, options);
    const store = await importWithFailedWrite(index);

    await importText(store, text, options);

    expect(store.storage.entries).toEqual(expectedStore.storage.entries);
  });
});
