import { range } from 'es-toolkit';
import fc from 'fast-check';
import {
  buildFlight,
  buildHelicopter,
  buildLeg,
  buildLoads,
} from '../../../dev/samples/buildRecords';
import { buildManifest, buildSentManifest } from '../../../dev/samples/buildSentManifest';
import { buildSampleFleet } from '../../../dev/samples/sampleFleet';
import { createBackupTexts, importText } from '../../../dev/testing/dataFiles';
import { launchStore, relaunchStore } from '../../../dev/testing/launchStore';
import { checkFlight } from '../flight/flightStatus';
import { encodeRecord } from '../storage/recordCodec';
import { getSentManifestKey } from '../storage/sentManifestKeys';
import { resetAllData } from '../store/resetAllData';
import { editActiveFlight } from '../store/workingCopyActions';
import { readBackup } from './readBackup';

const PART_SIZE_BYTES = 10_000;

const names = fc.string({ unit: 'grapheme', maxLength: 8 }).map(name => `"${name}\\`);
const weights = (min, max) => fc.double({ min, max, noNaN: true });

const helicopterValues = fc.record({
  basicEmptyWeightKg: weights(1150, 1500),
  units: fc.constantFrom('metric', 'imperial'),
  airIntake: fc.constantFrom('standard', 'sandFilter'),
});

const flightValues = fc.record({
  name: names,
  stations: fc.record({ pilot: weights(50, 120), rearHold: weights(0, 100) }).map(buildLoads),
  fuelTakeoffKg: weights(100, 450),
  oatC: fc.integer({ min: -40, max: 50 }),
  leg: fc.option(fc.record({ toName: names, windKt: weights(0, 150) }).map(buildLeg)),
  isSent: fc.boolean(),
});

const settingsValues = fc.record({
  fuelDensityKgPerL: weights(0.7, 0.9),
  recipientEmail: fc.emailAddress(),
  colorScheme: fc.constantFrom('system', 'light', 'dark'),
  lastPilot: fc.option(fc.record({ weightKg: weights(50, 120), occupantName: names })),
});

function buildStoredData([helicopterList, flightList, settings]) {
  const helicopters = helicopterList.map((values, index) =>
    buildHelicopter({ ...values, id: `helicopter-${index}` }),
  );
  const rawEntries = {};
  const flights = flightList.map(({ isSent, ...values }, index) => {
    const helicopter = helicopters[index % helicopters.length];
    const id = `flight-${index}`;
    const flight = checkFlight(
      helicopter,
      buildFlight({ ...values, id, helicopterId: helicopter.id }),
    );
    if (!isSent) {
      return flight;
    }
    const manifest = buildManifest(helicopter, flight);
    const sentManifest = buildSentManifest({ id: `manifest-${index}`, flightId: id, manifest });
    rawEntries[getSentManifestKey(sentManifest)] = encodeRecord(sentManifest);
    return { ...flight, status: 'sent' };
  });
  return { helicopters, flights, settings, rawEntries };
}

const installations = fc
  .tuple(
    fc.array(helicopterValues, { minLength: 1, maxLength: 3 }),
    fc.array(flightValues, { maxLength: 6 }),
    settingsValues,
  )
  .map(buildStoredData);

/** Returns what a relaunch finds, except the disclaimer's acceptance, which a reset withdraws. */
async function readInstallation({ storage }) {
  const { settings, savedFlight, workingCopy } = (await relaunchStore(storage)).getState();
  const records = [...storage.entries]
    .filter(([key]) => !/^(settings|workingCopy):/.test(key))
    .map(([key, text]) => [key, JSON.parse(text)]);
  return {
    settings: { ...settings, disclaimerAcceptedVersion: '' },
    savedFlight,
    workingCopy,
    records: Object.fromEntries(records),
  };
}

async function resetAndImport(store, texts) {
  await resetAllData(store);
  for (const text of texts) {
    await importText(store, text, { shouldReplacePreferences: true });
  }
}

test('backup, reset and import give back identical records', () =>
  fc.assert(
    fc.asyncProperty(installations, async storedData => {
      const store = await launchStore(storedData);
      const expected = await readInstallation(store);

      await resetAndImport(store, await createBackupTexts(store));

      expect(await readInstallation(store)).toEqual(expected);
    }),
    { numRuns: 50 },
  ));

test('backup, reset and import give back the unsaved edits', async () => {
  const store = await launchStore(buildSampleFleet(1));
  editActiveFlight(store, { fuelTakeoffKg: 222 });

  await resetAndImport(store, await createBackupTexts(store));

  expect((await readInstallation(store)).workingCopy.flight.fuelTakeoffKg).toBe(222);
});

test('the parts of a large backup restore it in reverse order too', async () => {
  const store = await launchStore(buildSampleFleet(8));
  const expected = await readInstallation(store);
  const texts = await createBackupTexts(store, PART_SIZE_BYTES);

  await resetAndImport(store, texts.reverse());

  expect(texts.length).toBeGreaterThan(2);
  expect(await readInstallation(store)).toEqual(expected);
});

test('no part exceeds maxSizeBytes when names take several bytes a letter', async () => {
  const flights = range(30).map(index => buildFlight({ id: `${index}`, name: '山'.repeat(80) }));
  const store = await launchStore({ helicopters: [buildHelicopter()], flights });

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 4000, max: PART_SIZE_BYTES }), async maxSizeBytes => {
      const texts = await createBackupTexts(store, maxSizeBytes);

      const sizesBytes = texts.map(text => new TextEncoder().encode(text).length);
      expect(Math.max(...sizesBytes)).toBeLessThanOrEqual(maxSizeBytes);
    }),
  );
});

test.each([
  ['flight:truncated', '{"schemaVersion":1,"na'],
  ['helicopter:newer', '{"schemaVersion":2}'],
  ['manifest:flight-1:invalid', '{"schemaVersion":1}'],
  ['settings:1', '\u0000'],
  ['workingCopy:1', ''],
  ['unknownType:1', '{"schemaVersion":1}'],
])('a backup includes the raw text of the unreadable record %s', async (key, rawText) => {
  const store = await launchStore({ rawEntries: { [key]: rawText } });

  const [text] = await createBackupTexts(store);

  expect(JSON.parse(text).unreadableRecords).toEqual([{ key, rawText }]);
});

test('rejects when the key list cannot be read', async () => {
  const store = await launchStore(buildSampleFleet(1));
  store.storage.behavior = 'failKeyList';

  await expect(readBackup(store)).rejects.toThrow('operation=keyList');
});
