import { delay } from 'es-toolkit';
import {
  buildFlight,
  buildHelicopter,
  buildLeg,
  buildLoads,
} from '../../../dev/samples/buildRecords';
import { buildSampleFleet, TOUR_HELICOPTER } from '../../../dev/samples/sampleFleet';
import { launchStore, relaunchStore } from '../../../dev/testing/launchStore';
import {
  activateFlight,
  addNewFlight,
  saveActiveFlight,
  updateFlightDetails,
} from './flightActions';
import { selectActiveFlight, selectActiveHelicopter } from './selectors';
import { editActiveFlight, setInvalidEntry } from './workingCopyActions';

const launchWithFlight = (flightOverrides, rawEntries) =>
  launchStore({
    helicopters: [buildHelicopter()],
    flights: [buildFlight(flightOverrides)],
    rawEntries,
  });
const getActiveFlight = store => selectActiveFlight(store.getState());
const readSavedFlight = async store => (await relaunchStore(store.storage)).getState().savedFlight;

/** Makes the next write slower than those after it. */
function delayNextWrite({ storage }) {
  const { setMany } = storage;
  jest.spyOn(storage, 'setMany').mockImplementationOnce(async entries => {
    await delay(20);
    await setMany(entries);
  });
}

describe('status', () => {
  test('a save that passes the check stores the flight as checked', async () => {
    const store = await launchWithFlight();

    await saveActiveFlight(store);

    expect((await readSavedFlight(store)).status).toBe('checked');
  });

  test('a save that fails the check stores the flight as draft', async () => {
    const store = await launchWithFlight({ status: 'checked', fuelTakeoffKg: 0 });

    await saveActiveFlight(store);

    expect((await readSavedFlight(store)).status).toBe('draft');
  });

  test.each(['checked', 'sent'])('an edit shows a %s flight as draft at once', async status => {
    const store = await launchWithFlight({ status });

    editActiveFlight(store, { oatC: 16 });

    expect(getActiveFlight(store).status).toBe('draft');
  });

  test('an edit that changes no value keeps the status', async () => {
    const store = await launchWithFlight({ status: 'sent', oatC: 15 });

    editActiveFlight(store, { oatC: 15 });

    expect(getActiveFlight(store).status).toBe('sent');
  });

  test('a save without edits keeps a sent flight sent', async () => {
    const store = await launchWithFlight({ status: 'sent' });

    await saveActiveFlight(store);

    expect((await readSavedFlight(store)).status).toBe('sent');
  });
});

describe('saveActiveFlight', () => {
  test("writes the leg's results", async () => {
    const store = await launchWithFlight({
      leg: buildLeg({ fromLat: 0, fromLon: 0, toLat: 1, toLon: 0 }),
    });

    await saveActiveFlight(store);

    expect((await readSavedFlight(store)).leg.results.distanceNm).toBeCloseTo(60, 0);
  });

  test('writes nothing while an entry is invalid', async () => {
    const store = await launchWithFlight();
    setInvalidEntry(store, 'pilot', {
      label: 'Pilot',
      text: '1e3',
      message: 'This is not a number',
    });

    await saveActiveFlight(store);

    expect(store.storage.writtenKeys).toEqual([]);
  });

  test('keeps the edits when the write fails', async () => {
    const store = await launchWithFlight();
    editActiveFlight(store, { oatC: 30 });
    store.storage.behavior = 'failWrites';

    await expect(saveActiveFlight(store)).rejects.toThrow();

    expect(store.getState().workingCopy.flight.oatC).toBe(30);
  });

  test('stores the later of two quick saves when the first write is slow', async () => {
    const store = await launchWithFlight();
    delayNextWrite(store);

    editActiveFlight(store, { oatC: 20 });
    const firstSave = saveActiveFlight(store);
    await delay(0);
    editActiveFlight(store, { oatC: 30 });
    await Promise.all([firstSave, saveActiveFlight(store)]);

    expect((await readSavedFlight(store)).oatC).toBe(30);
  });

  test('leaves a corrupt record beside it as it is', async () => {
    const store = await launchWithFlight({}, { 'flight:corrupt': '{"sch' });

    await saveActiveFlight(store);

    expect(store.storage.entries.get('flight:corrupt')).toBe('{"sch');
  });

  test('writes the same number of records with 9 and with 10,002 flights', async () => {
    const smallStore = await launchStore(buildSampleFleet(3));
    const largeStore = await launchStore(buildSampleFleet(3334));

    await Promise.all([saveActiveFlight(smallStore), saveActiveFlight(largeStore)]);

    expect(largeStore.storage.writtenKeys).toHaveLength(smallStore.storage.writtenKeys.length);
  });
});

test("a new flight starts with the last pilot's name and weight, and no other load", async () => {
  const [pilotLoad, passengerLoad] = buildLoads({ pilot: 92, frontLeft: 70 });
  const store = await launchWithFlight({
    stations: [{ ...pilotLoad, occupantName: 'Pilot 1' }, passengerLoad],
  });
  await saveActiveFlight(store);

  await addNewFlight(store);

  expect((await readSavedFlight(store)).stations).toMatchObject([
    { stationId: 'pilot', weightKg: 92, occupantName: 'Pilot 1' },
  ]);
});

test('activating a flight activates its helicopter', async () => {
  const fleet = buildSampleFleet(1);
  const store = await launchStore(fleet);

  await activateFlight(store, fleet.flights.at(-1));

  expect(selectActiveHelicopter(store.getState())).toEqual(TOUR_HELICOPTER);
});

test('renaming the active flight keeps its unsaved edits', async () => {
  const store = await launchWithFlight();
  editActiveFlight(store, { oatC: 30 });

  await updateFlightDetails(store, store.getState().savedFlight, {
    name: 'Ridge',
    date: '2027-02-01',
  });

  expect(getActiveFlight(store)).toMatchObject({ name: 'Ridge', date: '2027-02-01', oatC: 30 });
});

test('changing the date asks for the conditions again', async () => {
  const store = await launchWithFlight({ hasConfirmedConditions: true });

  await updateFlightDetails(store, store.getState().savedFlight, {
    name: 'Ridge',
    date: '2027-02-01',
  });

  expect((await readSavedFlight(store)).hasConfirmedConditions).toBe(false);
});
