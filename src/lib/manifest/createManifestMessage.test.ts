import Papa from 'papaparse';
import {
  buildEquipmentItem,
  buildFlight,
  buildHelicopter,
} from '../../../dev/samples/buildRecords';
import { buildManifest } from '../../../dev/samples/buildSentManifest';
import {
  SURVEY_FLIGHT,
  SURVEY_HELICOPTER,
  TOUR_FLIGHT,
  TOUR_HELICOPTER,
} from '../../../dev/samples/sampleFleet';
import { createManifestMessage } from './createManifestMessage';

function createMessage(helicopter, flight) {
  const { files, subject, body } = createManifestMessage(buildManifest(helicopter, flight));
  const [pdf, csv] = files;
  return {
    subject,
    body,
    pdf,
    csv,
    table: Papa.parse(csv.text, { header: true, skipEmptyLines: true }),
  };
}

const createSurveyMessage = overrides =>
  createMessage(SURVEY_HELICOPTER, { ...SURVEY_FLIGHT, ...overrides });
const findCsvRow = (table, item) => table.data.find(row => row.Item === item);

test('names both files after the helicopter, the time of preparation and the flight', () => {
  const { pdf, csv } = createSurveyMessage({});

  expect(pdf.baseName).toBe('LN-OZZ_2027-01-04_0915Z_Glacier-survey');
  expect(csv.baseName).toBe(pdf.baseName);
});

test.each([
  [{ pressureAltitudeFt: 0 }, 'CHECKED, no warnings or cautions'],
  [{ pressureAltitudeFt: 10300 }, 'CHECKED, 1 caution'],
  [{ pressureAltitudeFt: 11000 }, 'CHECKED, 1 warning'],
  [{ oatC: 35 }, 'NOT CHECKED, 1 warning'],
  [{ hasConfirmedConditions: false }, 'NOT CHECKED, 1 caution, conditions not confirmed'],
])('with %j the subject ends with "%s"', (overrides, verdict) => {
  expect(createSurveyMessage(overrides).subject).toBe(
    `Load manifest LN-OZZ · Glacier survey · 4 Jan 2027 · ${verdict}`,
  );
});

test('the body, the PDF and the CSV all give the reason why the flight is not checked', () => {
  const { body, pdf, csv } = createSurveyMessage({ fuelTakeoffKg: 0 });

  for (const text of [body, pdf.html, csv.text]) {
    expect(text).toContain('NOT CHECKED');
    expect(text).toContain('No fuel on board');
  }
});

test.each([
  ['metric', 'a4'],
  ['imperial', 'letter'],
])('the PDF of a %s helicopter has page size %s', (units, pageSize) => {
  expect(createMessage(buildHelicopter({ units }), buildFlight()).pdf.pageSize).toBe(pageSize);
});

describe('CSV', () => {
  test('every row has as many cells as the header', () => {
    expect(createSurveyMessage({}).table.errors).toEqual([]);
  });

  test('a load has plain numbers, negative to the left, under named units', () => {
    expect(findCsvRow(createSurveyMessage({}).table, 'Left hold')).toMatchObject({
      Value: '40',
      Unit: 'kg',
      Maximum: '120',
      'Arm (m)': '3.2',
      'Moment (kg·m)': '128',
      'Lateral arm (m)': '-0.56',
      'Lateral moment (kg·m)': '-22.4',
    });
  });

  test('an imperial helicopter has lb and in', () => {
    const { table } = createMessage(TOUR_HELICOPTER, TOUR_FLIGHT);

    expect(findCsvRow(table, 'Rear right')).toMatchObject({
      Value: '200',
      Unit: 'lb',
      'Arm (in)': '100',
      'Moment (lb·in)': '20000',
    });
  });

  test('a result that is out of chart has no value', () => {
    const { table } = createSurveyMessage({ oatC: 35 });

    expect(findCsvRow(table, 'OGE max weight')).toMatchObject({ Value: '', Status: 'Warning' });
  });
});

describe('user text', () => {
  const { pdf, table } = createMessage(
    buildHelicopter({ equipment: [buildEquipmentItem({ name: '=1+1, "Kåpe"' })] }),
    buildFlight({ name: '<img src=x onerror=alert(1)>' }),
  );

  test('is escaped in the PDF', () => {
    expect(pdf.html).not.toContain('<img');
    expect(pdf.html).toContain('&lt;img src=x onerror=alert(1)&gt;');
  });

  test('is not a formula in the CSV', () => {
    expect(findCsvRow(table, `'=1+1, "Kåpe"`).Value).toBe('26.9');
  });

  test('gives a safe file name', () => {
    expect(pdf.baseName).toBe('LN-OZZ_2027-01-04_0915Z_img-src-x-onerror-alert-1');
  });
});
