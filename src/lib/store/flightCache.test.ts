import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { buildFlight } from '../../../dev/samples/buildRecords';
import { buildStorageEntries } from '../../../dev/samples/buildStorageEntries';
import { writeRecords } from '../storage/writeRecords';
import { createFlightCache } from './flightCache';

const firstFlight = buildFlight({ id: 'first' });
const secondFlight = buildFlight({ id: 'second' });
const renamedFlight = { ...firstFlight, name: 'Renamed' };

function createEmptyCache() {
  const storage = createFakeStorage({
    entries: buildStorageEntries({ flights: [firstFlight, secondFlight] }),
  });
  return { storage, cache: createFlightCache(storage) };
}

async function createFilledCache() {
  const { storage, cache } = createEmptyCache();
  await cache.readFlights();
  storage.readKeys = [];
  return { storage, cache };
}

test('returns a written flight as it was written', async () => {
  const { cache } = await createFilledCache();

  await writeRecords(cache.storage, { 'flight:first': renamedFlight });

  expect((await cache.readFlights()).flights).toEqual([secondFlight, renamedFlight]);
});

test('reads only the written flight again', async () => {
  const { storage, cache } = await createFilledCache();
  await writeRecords(cache.storage, { 'flight:first': renamedFlight });

  await cache.readFlights();

  expect(storage.readKeys).toEqual(['flight:first']);
});

test('returns the stored flight after a failed write', async () => {
  const { storage, cache } = await createFilledCache();
  storage.behavior = 'failWrites';

  await expect(writeRecords(cache.storage, { 'flight:first': renamedFlight })).rejects.toThrow();

  expect((await cache.readFlights()).flights).toContainEqual(firstFlight);
});

test('evicts a removed flight', async () => {
  const { cache } = await createFilledCache();

  await cache.storage.removeMany(['flight:first']);

  expect((await cache.readFlights()).flights).toEqual([secondFlight]);
});

test('evicts every flight when the storage is cleared', async () => {
  const { cache } = await createFilledCache();

  await cache.storage.clear();

  expect((await cache.readFlights()).flights).toEqual([]);
});

test('does not cache a failed read', async () => {
  const { storage, cache } = createEmptyCache();
  storage.behavior = 'failReads';
  await cache.readFlights();
  storage.behavior = 'succeed';

  expect(await cache.readFlights()).toEqual({
    flights: [firstFlight, secondFlight],
    unreadableRecords: [],
  });
});

test.each([
  ['flight:first', 1],
  ['workingCopy:0', 0],
])('a write of %s calls a listener %i times', async (key, expectedCallCount) => {
  const { cache } = await createFilledCache();
  const listener = jest.fn();
  cache.subscribe(listener);

  await writeRecords(cache.storage, { [key]: {} });

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
