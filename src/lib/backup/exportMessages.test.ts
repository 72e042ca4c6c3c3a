import { SURVEY_FLIGHT, SURVEY_HELICOPTER } from '../../../dev/samples/sampleFleet';
import { EXPORT_TIME } from '../../../dev/testing/dataFiles';
import { createRecordMessage } from './exportMessages';
import { parseDataFile } from './parseDataFile';

const helicopter = SURVEY_HELICOPTER;
const flight = { ...SURVEY_FLIGHT, name: '../Førde' };

test.each([
  ['a helicopter', { helicopter }, []],
  ['a flight with its helicopter', { helicopter, flight }, [flight]],
])('the JSON of %s can be imported and holds no settings', (_title, records, flights) => {
  const { files } = createRecordMessage(records, 'json', EXPORT_TIME);

  expect(parseDataFile(files[0].text).file).toMatchObject({
    helicopters: [helicopter],
    flights,
    settings: null,
  });
});

test('the CSV of a flight comes with the CSV of its helicopter', () => {
  const { files } = createRecordMessage({ helicopter, flight }, 'csv', EXPORT_TIME);

  expect(files).toMatchObject([
    { format: 'csv', baseName: 'Flight_LN-OZZ_2027-01-04_Forde' },
    { format: 'csv', baseName: 'Helicopter_LN-OZZ' },
  ]);
});
