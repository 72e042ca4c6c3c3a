import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { buildFlight, buildHelicopter } from '../../../dev/samples/buildRecords';
import { buildSampleFleet } from '../../../dev/samples/sampleFleet';
import { launchStore, relaunchStore } from '../../../dev/testing/launchStore';
import { saveHelicopter } from './helicopterActions';
import { continueWithoutStoredData } from './launchActions';
import { updateSettings } from './settingsActions';

const helicopters = [buildHelicopter()];

test('reads the same number of records with 9 and with 10,002 flights', async () => {
  const smallStore = await launchStore(buildSampleFleet(3));
  const largeStore = await launchStore(buildSampleFleet(3334));

  expect(largeStore.storage.readKeys).toHaveLength(smallStore.storage.readKeys.length);
});

test.each([
  ['truncated JSON', '{"schemaVersion":1,"id', 'corrupt'],
  ['a missing field', '{"schemaVersion":1,"id":"other"}', 'corrupt'],
  ['a newer schemaVersion', '{"schemaVersion":2}', 'newerVersion'],
])('skips and reports a record with %s', async (_name, rawText, cause) => {
  const store = await launchStore({ helicopters, rawEntries: { 'helicopter:other': rawText } });

  expect(store.getState()).toMatchObject({
    helicopters,
    unreadableRecords: [{ key: 'helicopter:other', cause, rawText }],
  });
});

test('loads the other records when one row fails the read of its batch', async () => {
  const { storage } = await launchStore({ helicopters, rawEntries: { 'helicopter:other': '{}' } });
  const getMany = keys =>
    keys.includes('helicopter:other')
      ? Promise.reject(new Error('Row too big'))
      : storage.getMany(keys);

  const store = await relaunchStore({ ...storage, getMany });

  expect(store.getState()).toMatchObject({
    helicopters,
    unreadableRecords: [{ key: 'helicopter:other', cause: 'readFailed' }],
  });
});

test('has no active flight when its helicopter is unreadable', async () => {
  const store = await launchStore({
    helicopters,
    flights: [buildFlight()],
    rawEntries: { 'helicopter:helicopter-1': '{' },
  });

  expect(store.getState().savedFlight).toBeNull();
});

describe('with unreadable settings', () => {
  const rawEntries = { 'settings:0': '{"schemaVersion":2}' };

  test('a settings change leaves the unreadable record as it is', async () => {
    const store = await launchStore({ rawEntries });

    await updateSettings(store, { units: 'imperial' });

    expect(store.storage.entries.get('settings:0')).toBe(rawEntries['settings:0']);
  });

  test('a settings change survives a relaunch', async () => {
    const store = await launchStore({ rawEntries });

    await updateSettings(store, { units: 'imperial' });

    expect((await relaunchStore(store.storage)).getState().settings.units).toBe('imperial');
  });
});

describe('when the key list cannot be read', () => {
  test('the launch fails', async () => {
    const store = await relaunchStore(createFakeStorage({ behavior: 'failKeyList' }));

    expect(store.getState().launchStatus).toBe('failed');
  });

  test('continuing and saving changes no stored record', async () => {
    const { entries } = (await launchStore(buildSampleFleet(1))).storage;
    const store = await relaunchStore(createFakeStorage({ behavior: 'failKeyList', entries }));

    continueWithoutStoredData(store);
    await saveHelicopter(store, buildHelicopter({ id: 'new' }));

    expect([...store.storage.entries]).toEqual(expect.arrayContaining([...entries]));
  });
});
