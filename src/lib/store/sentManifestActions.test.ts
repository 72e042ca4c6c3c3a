import { buildFlight, buildHelicopter } from '../../../dev/samples/buildRecords';
import { buildManifest, buildSentManifest } from '../../../dev/samples/buildSentManifest';
import { launchStore, relaunchStore } from '../../../dev/testing/launchStore';
import { getFlightStatus } from '../flight/flightStatus';
import { saveActiveFlight } from './flightActions';
import { saveHelicopter } from './helicopterActions';
import { selectActiveFlight, selectActiveHelicopter } from './selectors';
import { readSentManifests, recordResend, recordSend } from './sentManifestActions';
import { discardEdits, editActiveFlight } from './workingCopyActions';

function launchWithFlight(flightOverrides = {}) {
  return launchStore({ helicopters: [buildHelicopter()], flights: [buildFlight(flightOverrides)] });
}

/** Saves the flight as Send does. Returns the function that completes the send. */
async function startSend(store, id = 'manifest-1') {
  const source = await saveActiveFlight(store);
  const manifest = buildManifest(source.helicopter, source.flight);
  return () => recordSend(store, buildSentManifest({ id, manifest }), source);
}

async function launchAndSend(flightOverrides = {}) {
  const store = await launchWithFlight(flightOverrides);
  const completeSend = await startSend(store);
  await completeSend();
  return store;
}

function getStatus(store) {
  const state = store.getState();
  return getFlightStatus(selectActiveHelicopter(state), selectActiveFlight(state));
}

async function listSentManifests(store) {
  return (await readSentManifests(store, 'flight-1')).sentManifests;
}

describe('status', () => {
  test('a checked flight is sent, also after a relaunch', async () => {
    const store = await launchAndSend();

    expect(getStatus(await relaunchStore(store.storage))).toBe('sent');
  });

  test('a flight that fails the check stays draft', async () => {
    expect(getStatus(await launchAndSend({ fuelTakeoffKg: 0 }))).toBe('draft');
  });

  test('an edit returns a sent flight to draft', async () => {
    const store = await launchAndSend();

    editActiveFlight(store, { fuelTakeoffKg: 310 });

    expect(getStatus(store)).toBe('draft');
  });

  test('saving an edit of a sent flight makes it checked', async () => {
    const store = await launchAndSend();
    editActiveFlight(store, { fuelTakeoffKg: 310 });

    await saveActiveFlight(store);

    expect(getStatus(store)).toBe('checked');
  });

  test('discarding an edit returns the flight to sent', async () => {
    const store = await launchAndSend();
    editActiveFlight(store, { fuelTakeoffKg: 310 });

    discardEdits(store);

    expect(getStatus(store)).toBe('sent');
  });

  test('an unsaved edit made while the composer is open stays as a draft', async () => {
    const store = await launchWithFlight();
    const completeSend = await startSend(store);
    editActiveFlight(store, { fuelTakeoffKg: 310 });

    await completeSend();

    expect(selectActiveFlight(store.getState())).toMatchObject({
      fuelTakeoffKg: 310,
      status: 'draft',
    });
  });

  test('values saved while the composer is open are not marked as sent', async () => {
    const store = await launchWithFlight();
    const completeSend = await startSend(store);
    editActiveFlight(store, { fuelTakeoffKg: 310 });
    await saveActiveFlight(store);

    await completeSend();

    const { savedFlight } = (await relaunchStore(store.storage)).getState();
    expect(savedFlight).toMatchObject({ fuelTakeoffKg: 310, status: 'checked' });
  });

  test('a sent flight stays sent when its helicopter is reweighed', async () => {
    const store = await launchAndSend();

    await saveHelicopter(store, buildHelicopter({ basicEmptyWeightKg: 1250 }));

    expect(getStatus(store)).toBe('sent');
  });

  test('a sent flight that fails on its reweighed helicopter is a draft once sent again', async () => {
    const store = await launchAndSend();
    await saveHelicopter(store, buildHelicopter({ basicEmptyArmLongM: 3.7 }));
    const completeSend = await startSend(store, 'manifest-2');

    await completeSend();

    expect(getStatus(store)).toBe('draft');
  });

  test('a resend does not mark the flight as sent', async () => {
    const store = await launchWithFlight();
    await saveActiveFlight(store);

    await recordResend(store, buildSentManifest());

    expect(getStatus(store)).toBe('checked');
  });

  test('a failed write leaves the flight checked', async () => {
    const store = await launchWithFlight();
    const completeSend = await startSend(store);
    store.storage.behavior = 'failWrites';

    await expect(completeSend()).rejects.toThrow();

    expect(getStatus(store)).toBe('checked');
  });
});

describe('stored manifests', () => {
  test('a manifest that is not checked is kept too', async () => {
    const store = await launchAndSend({ fuelTakeoffKg: 0 });

    expect(await listSentManifests(store)).toMatchObject([{ manifest: { isChecked: false } }]);
  });

  test('reweighing the helicopter leaves the sent manifest unchanged', async () => {
    const store = await launchAndSend();

    await saveHelicopter(store, buildHelicopter({ basicEmptyWeightKg: 1250 }));

    const [{ manifest }] = await listSentManifests(store);
    expect(manifest.loads[0]).toMatchObject({
      label: 'Basic empty weight',
      weight: { value: 1200 },
    });
  });

  test('the newest send is listed first', async () => {
    const store = await launchAndSend();

    await recordResend(
      store,
      buildSentManifest({ id: 'later', sentAt: '2027-01-04T10:00:00.000Z' }),
    );

    expect(await listSentManifests(store)).toMatchObject([{ id: 'later' }, { id: 'manifest-1' }]);
  });

  test.each(['flight-10', 'flight-1:0'])(
    'the manifest of flightId=%s is not listed for flight-1',
    async flightId => {
      const store = await launchWithFlight();

      await recordResend(store, buildSentManifest({ flightId }));

      expect(await listSentManifests(store)).toEqual([]);
    },
  );

  test('a corrupt manifest is counted and the others are listed', async () => {
    const store = await launchAndSend();
    store.storage.entries.set('manifest:flight-1:corrupt', '{');

    expect(await readSentManifests(store, 'flight-1')).toMatchObject({
      sentManifests: [{ id: 'manifest-1' }],
      unreadableCount: 1,
    });
  });
});
