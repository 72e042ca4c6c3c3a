import { buildFlight, buildHelicopter } from '../../../dev/samples/buildRecords';
import { launchStore, relaunchStore } from '../../../dev/testing/launchStore';
import { activateFlight, saveActiveFlight, updateFlightDetails } from './flightActions';
import { dismissFailedTask, retryFailedTask } from './runWithRetry';
import { selectActiveFlight } from './selectors';
import { discardEdits, editActiveFlight, setIsDragging } from './workingCopyActions';
import { startWorkingCopyWriter, WRITE_DELAY_MS } from './workingCopyWriter';

jest.useFakeTimers();

let store;
let writer;

beforeEach(async () => {
  store = await launchStore({
    helicopters: [buildHelicopter()],
    flights: [buildFlight({ oatC: 15 })],
  });
  writer = startWorkingCopyWriter(store);
});

afterEach(() => writer.stop());

const waitForWrite = () => jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);
const readStoredOatC = async () =>
  selectActiveFlight((await relaunchStore(store.storage)).getState()).oatC;

test('an unsaved edit survives a relaunch', async () => {
  editActiveFlight(store, { oatC: 30 });
  await waitForWrite();

  expect(await readStoredOatC()).toBe(30);
});

test('a discarded edit does not return after a relaunch', async () => {
  editActiveFlight(store, { oatC: 30 });
  await waitForWrite();

  discardEdits(store);
  await waitForWrite();

  expect(await readStoredOatC()).toBe(15);
});

test('consecutive edits cause one write', async () => {
  [16, 17, 18].forEach(oatC => editActiveFlight(store, { oatC }));
  await waitForWrite();

  expect(store.storage.writtenKeys).toHaveLength(1);
});

test('flush writes without the delay', async () => {
  editActiveFlight(store, { oatC: 30 });

  await writer.flush();

  expect(await readStoredOatC()).toBe(30);
});

describe('during a drag', () => {
  beforeEach(async () => {
    setIsDragging(store, true);
    editActiveFlight(store, { oatC: 30 });
    await waitForWrite();
  });

  test('nothing is written', () => {
    expect(store.storage.writtenKeys).toEqual([]);
  });

  test('the edit is written once the drag ends', async () => {
    setIsDragging(store, false);
    await waitForWrite();

    expect(await readStoredOatC()).toBe(30);
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    store.storage.behavior = 'failWrites';
    editActiveFlight(store, { oatC: 30 });
    await waitForWrite();
  });

  test('a retry stores the edit', async () => {
    store.storage.behavior = 'succeed';

    await retryFailedTask(store);

    expect(await readStoredOatC()).toBe(30);
  });

  test('a further failure is not reported again', async () => {
    dismissFailedTask(store);

    editActiveFlight(store, { oatC: 31 });
    await waitForWrite();

    expect(store.getState().failedTask).toBeNull();
  });
});

describe('after a launch at which one read failed', () => {
  async function relaunchWithFailedRead(keyPrefix) {
    editActiveFlight(store, { oatC: 30 });
    await waitForWrite();
    const { storage } = store;
    const getMany = keys =>
      keys.some(key => key.startsWith(keyPrefix))
        ? Promise.reject(new Error('I/O'))
        : storage.getMany(keys);
    return relaunchStore({ ...storage, getMany });
  }

  test('the working copy that was unreadable does not replace a later save', async () => {
    const secondStore = await relaunchWithFailedRead('workingCopy:');

    editActiveFlight(secondStore, { oatC: 40 });
    await saveActiveFlight(secondStore);

    expect(await readStoredOatC()).toBe(40);
  });

  test.each(['flight:', 'settings:'])(
    'opening the flight after a failed read of %s restores its edits',
    async keyPrefix => {
      const secondStore = await relaunchWithFailedRead(keyPrefix);

      await activateFlight(secondStore, buildFlight());

      expect(selectActiveFlight(secondStore.getState()).oatC).toBe(30);
    },
  );
});

test('unsaved edits survive a relaunch straight after a rename', async () => {
  editActiveFlight(store, { oatC: 30 });

  await updateFlightDetails(store, buildFlight(), { name: 'Ridge', date: '2027-01-04' });

  expect(await readStoredOatC()).toBe(30);
});
