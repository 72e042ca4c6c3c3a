import { evaluateCase, MANUAL_LOADING } from '../../../dev/testing/evaluateCase';
import { createPayloadTable } from './payloadTable';

/** 2,152 kg, where the OGE chart gives 2,105 kg. */
const HIGH_SITE = { ...MANUAL_LOADING, pressureAltitudeFt: 10000, oatC: 20 };

const createTable = (flightCase, limitType = 'oge') =>
  createPayloadTable(evaluateCase(flightCase), limitType, 5);
const listAltitudesFt = table => table.rows.map(row => row.pressureAltitudeFt);
const findCurrentCell = table => table.rows.flatMap(row => row.cells).find(cell => cell.isCurrent);

test('the grid is centred on the sliders', () => {
  const table = createTable(HIGH_SITE);

  expect(listAltitudesFt(table)).toEqual([12000, 11000, 10000, 9000, 8000]);
  expect(table.oatsC).toEqual([10, 15, 20, 25, 30]);
});

test('the grid shifts to stay inside the sliders’ ranges', () => {
  const table = createTable({ pressureAltitudeFt: -300, oatC: 48 });

  expect(listAltitudesFt(table)).toEqual([3700, 2700, 1700, 700, -300]);
  expect(table.oatsC).toEqual([28, 33, 38, 43, 48]);
});

test('a neighbouring cell has the margin of its own conditions', () => {
  const table = createTable({ ...HIGH_SITE, pressureAltitudeFt: 8000, oatC: 10 });

  expect(table.rows[0].cells[4]).toMatchObject({ status: 'exceeded', signedMarginText: '−47' });
});

test('the gross weight limit caps the spare weight', () => {
  expect(findCurrentCell(createTable(HIGH_SITE, 'ige')).signedMarginText).toBe('+98');
});

test('corrections and reserve count, and the excess is rounded up', () => {
  const table = createTable({
    ...HIGH_SITE,
    helicopter: { hoverReserveKg: 20.2 },
    hasHighElectricalLoad: true,
  });

  expect(findCurrentCell(table).signedMarginText).toBe('−118');
});

test('a cell hotter than ISA +35 has no margin', () => {
  expect(createTable(HIGH_SITE).rows[0].cells[4]).toMatchObject({
    status: 'unknown',
    marginText: 'Out of chart',
  });
});
