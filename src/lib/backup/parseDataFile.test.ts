import fc from 'fast-check';
import {
  buildEquipmentItem,
  buildFlight,
  buildHelicopter,
} from '../../../dev/samples/buildRecords';
import { buildFileText } from '../../../dev/testing/dataFiles';
import { encodeRecord } from '../storage/recordCodec';
import { describeRefusal } from './describeRefusal';
import { parseDataFile } from './parseDataFile';

const flight = buildFlight({ name: 'Førde – Ålesund 🚁' });
const text = buildFileText({ helicopters: [buildHelicopter()], flights: [flight] });

function reverseKeys(_key, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['no change', text],
  ['a byte order mark', `\uFEFF${text}`],
  ['CRLF', text.replaceAll('\n', '\r\n')],
  ['tab indentation and unescaped letters', JSON.stringify(JSON.parse(text), null, '\t')],
  ['reversed key order', JSON.stringify(JSON.parse(text), reverseKeys, 4)],
])('reads the same records from a file saved with %s', (_variant, savedText) => {
  expect(parseDataFile(savedText).file).toMatchObject({
    helicopters: [buildHelicopter()],
    flights: [flight],
  });
});

test.each([
  ['empty', ' \n'],
  ['wrongFormat', 'Section,Item\r\nHelicopter,LN-OZZ'],
  ['wrongFormat', '{"name":"hoverline"}'],
  ['wrongFormat', 'null'],
  ['newerVersion', '{"format":"hoverline","schemaVersion":2}'],
])('returns %s for %j', (kind, fileText) => {
  expect(parseDataFile(fileText)).toEqual({ kind });
});

test('returns invalidJson for a file truncated anywhere after its format field', () => {
  const lengths = fc.integer({ min: '{"format":"hoverline"'.length, max: text.trim().length - 1 });

  fc.assert(
    fc.property(lengths, length => {
      expect(parseDataFile(text.slice(0, length))).toEqual({ kind: 'invalidJson' });
    }),
  );
});

test.each([
  [{ fuelTakeoffKg: -1 }, '“fuelTakeoffKg” in flight 2 is out of range'],
  [{ fuelTakeoffKg: '300' }, '“fuelTakeoffKg” in flight 2 is missing or not a number'],
  [{ date: '04/01/2027' }, '“date” in flight 2 must be written like 2027-07-14'],
  [{ status: 'Checked' }, '“status” in flight 2 is missing or has an unknown value'],
  [{ id: flight.id }, '“id” in flight 2: An id is used twice'],
])('names the record, the field and the cause for %j', (overrides, expectedText) => {
  const flights = [flight, buildFlight({ id: 'flight-2', ...overrides })];

  const { message } = describeRefusal(parseDataFile(buildFileText({ flights })));

  expect(message).toContain(expectedText);
});

test.each([
  ['equipment', [buildEquipmentItem(), buildEquipmentItem()]],
  ['customStations', [{ id: 'pilot', label: 'Pod', armLongM: 3, armLatM: 0, maxWeightKg: null }]],
])('refuses a repeated id in a helicopter’s %s', (field, items) => {
  const helicopters = [buildHelicopter({ [field]: items })];

  const { issues } = parseDataFile(buildFileText({ helicopters }));

  expect(issues).toMatchObject([{ path: ['helicopters', 0, field] }]);
});

test('recovers the raw records that this version can read', () => {
  const corruptRecord = { key: 'flight:2', rawText: '{"sch' };
  const unreadableRecords = [{ key: 'flight:1', rawText: encodeRecord(flight) }, corruptRecord];

  const { file } = parseDataFile(buildFileText({ unreadableRecords }));

  expect(file).toMatchObject({ flights: [flight], unreadableRecords: [corruptRecord] });
});
