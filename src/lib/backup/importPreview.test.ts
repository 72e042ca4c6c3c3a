import { buildFlight, buildHelicopter } from '../../../dev/samples/buildRecords';
import { buildSampleFleet } from '../../../dev/samples/sampleFleet';
import { buildFileText, createBackupTexts } from '../../../dev/testing/dataFiles';
import { launchStore } from '../../../dev/testing/launchStore';
import { editActiveFlight } from '../store/workingCopyActions';
import { compareDataFile } from './compareDataFile';
import { createImportPreview } from './importPreview';
import { parseDataFile } from './parseDataFile';

async function previewText(text) {
  const store = await launchStore({ helicopters: [buildHelicopter()], flights: [buildFlight()] });
  const { file } = parseDataFile(text);
  return createImportPreview(store.getState(), file, await compareDataFile(store, file));
}

test('shows how a helicopter that would be replaced differs', async () => {
  const helicopter = buildHelicopter({
    basicEmptyWeightKg: 1291,
    airIntake: 'sandFilter',
    updatedAt: '2027-02-01T00:00:00Z',
  });

  const { groups } = await previewText(buildFileText({ helicopters: [helicopter] }));

  expect(groups).toEqual([
    {
      relation: 'fileIsNewer',
      countsText: '1 helicopter',
      lines: [
        'LN-OZZ · 1,291 kg at 3.560 m',
        'On this phone: 1,200 kg at 3.560 m',
        'Differs in empty weight, air intake',
      ],
    },
  ]);
});

test.each([
  ['has its own lnozz', { helicopters: [buildHelicopter({ id: '2', registration: 'lnozz' })] }],
  ['helicopter of 1 flight is missing', { flights: [buildFlight({ helicopterId: 'missing' })] }],
  ['1 record that could not be read', { unreadableRecords: [{ key: 'flight:2', rawText: '{' }] }],
])('notes "%s"', async (expectedText, content) => {
  const { notes } = await previewText(buildFileText(content));

  expect(notes).toEqual([expect.stringContaining(expectedText)]);
});

test('notes that the file is one of several parts', async () => {
  const texts = await createBackupTexts(await launchStore(buildSampleFleet(4)), 10_000);

  const { notes } = await previewText(texts[1]);

  expect(notes).toEqual([expect.stringContaining(`part 2 of ${texts.length}`)]);
});

test('notes that the file’s unsaved edits are skipped while another flight is active', async () => {
  const otherStore = await launchStore(buildSampleFleet(1));
  editActiveFlight(otherStore, { fuelTakeoffKg: 222 });
  const [text] = await createBackupTexts(otherStore);

  const { notes } = await previewText(text);

  expect(notes).toEqual([expect.stringContaining('edits to “Glacier survey” are skipped')]);
});
