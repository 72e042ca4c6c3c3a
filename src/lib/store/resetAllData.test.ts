import { buildSampleFleet } from '../../../dev/samples/sampleFleet';
import { launchStore } from '../../../dev/testing/launchStore';
import { resetAllData } from './resetAllData';
import { editActiveFlight } from './workingCopyActions';
import { startWorkingCopyWriter } from './workingCopyWriter';

test('erases every record, unreadable ones too', async () => {
  const store = await launchStore({ ...buildSampleFleet(1), rawEntries: { 'helicopter:x': '{' } });

  await resetAllData(store);

  expect(store.storage.entries.size).toBe(0);
  expect(store.getState()).toMatchObject({
    helicopters: [],
    flightCount: 0,
    unreadableRecords: [],
  });
});

test('is not undone by a pending write of the working copy', async () => {
  const store = await launchStore(buildSampleFleet(1));
  const writer = startWorkingCopyWriter(store);
  editActiveFlight(store, { fuelTakeoffKg: 222 });

  await Promise.all([resetAllData(store), writer.flush()]);
  writer.stop();

  expect([...store.storage.entries.values()].join()).not.toContain('Glacier survey');
});

test('keeps the state when storage cannot be cleared', async () => {
  const store = await launchStore(buildSampleFleet(1));
  const expected = store.getState();
  store.storage.behavior = 'failWrites';

  await expect(resetAllData(store)).rejects.toThrow('operation=write');

  expect(store.getState()).toBe(expected);
});
