import fc from 'fast-check';
import { evaluateCase } from '../../../../dev/testing/evaluateCase';
import { describeResults, RESULT_LABELS } from '../describeResults';
import { explainResult } from './explainResult';

const explainCase = (name, flightCase) => explainResult(evaluateCase(flightCase), name);
const listLines = ({ steps }) => steps.flatMap(step => step.lines ?? []);
const getValuesByLabel = calculation =>
  Object.fromEntries(listLines(calculation).map(({ label, value }) => [label, value]));
const listFirstTableCells = ({ steps }) => steps[0].table.rows.map(row => row.cells);

test('the table holds the four chart values and both interpolations', () => {
  const calculation = explainCase('ogeMaxKg', { pressureAltitudeFt: 10750, oatC: 15 });

  expect(listFirstTableCells(calculation)).toEqual([
    ['2,159', '2,111', '2,063'],
    ['', '2,089', ''],
    ['2,116', '2,068', '2,021'],
  ]);
});

test('inputs on a node need no interpolation', () => {
  const calculation = explainCase('ogeMaxKg', { pressureAltitudeFt: 10000, oatC: 20 });

  expect(listFirstTableCells(calculation)).toEqual([['2,105']]);
});

test('a support node past ISA +35 is withheld', () => {
  const calculation = explainCase('ogeMaxKg', { pressureAltitudeFt: 11500, oatC: 25 });

  expect(listFirstTableCells(calculation)).toEqual([['1,980', '1,928', 'off chart']]);
});

test('a support node past the weight axis is shown as the end of the axis', () => {
  const calculation = explainCase('igeMaxKg', { pressureAltitudeFt: 11500, oatC: -5 });

  expect(listFirstTableCells(calculation)).toEqual([['≥2,370', '2,355', '2,311']]);
});

test('each hover correction has its own line', () => {
  const calculation = explainCase('ogeMaxKg', {
    helicopter: { hoverReserveKg: 30 },
    hasHighElectricalLoad: true,
    pressureAltitudeFt: 10000,
    oatC: 20,
  });

  expect(getValuesByLabel(calculation)).toMatchObject({
    'Chart weight': '2,105 kg',
    'Electrical load above 50 A': '−50 kg',
    'Hover reserve': '−30 kg',
    'The chart governs': '2,025 kg',
  });
});

test('a hover correction adds to the chart weight that the ceiling needs', () => {
  const calculation = explainCase('ogeCeilingFt', { hasHighElectricalLoad: true });

  expect(getValuesByLabel(calculation)).toMatchObject({
    'Corrected weight': '1,585 kg',
    'Electrical load above 50 A': '+50 kg',
    'Chart weight needed': '1,635 kg',
  });
});

test('the ceiling for 10 °C warmer is the one that the OAT slider then gives', () => {
  const flightCase = { loadsKg: { pilot: 85, rearFloor: 300, rearLeft: 200 } };
  const { figure } = describeResults(evaluateCase({ ...flightCase, oatC: 25 })).ogeCeilingFt;

  const calculation = explainCase('ogeCeilingFt', { ...flightCase, oatC: 15 });

  expect(getValuesByLabel(calculation)['10 °C warmer']).toBe(`${figure.text} ft`);
});

test('the manual’s climb example (1,535 ft/min on the curves) enters at 2,700 kg', () => {
  const calculation = explainCase('rocFpm', {
    helicopter: { basicEmptyWeightKg: 1620.4 },
    pressureAltitudeFt: 8000,
    oatC: 15,
  });

  expect(getValuesByLabel(calculation)).toMatchObject({
    'Take-off weight': '2,005 kg',
    'Climb chart weight': '2,700 kg',
    'Rate of climb': '1,530 ft/min',
  });
});

test('the source follows the air intake and the cruise mode', () => {
  const flightCase = { helicopter: { airIntake: 'sandFilter' }, cruiseMode: 'recommended' };

  expect(explainCase('fuelKgPerH', flightCase).source).toMatch(/^5\.2 fig\. 14/);
});

test.each(Object.keys(RESULT_LABELS))('%s has no steps out of chart', name => {
  expect(explainCase(name, { pressureAltitudeFt: 8000, oatC: 35 }).steps).toEqual([]);
});

test.each(Object.keys(RESULT_LABELS))('the steps of %s lead to the figure on its card', name => {
  const caseArbitrary = fc.record({
    helicopter: fc.record({
      units: fc.constantFrom('metric', 'imperial'),
      basicEmptyWeightKg: fc.integer({ min: 900, max: 2000 }),
    }),
    pressureAltitudeFt: fc.integer({ min: -1000, max: 20000 }),
    oatC: fc.integer({ min: -40, max: 50 }),
    hasHighElectricalLoad: fc.boolean(),
  });

  fc.assert(
    fc.property(caseArbitrary, flightCase => {
      const evaluation = evaluateCase(flightCase);
      const { figure } = describeResults(evaluation)[name];
      fc.pre(figure !== null);
      const outcomes = listLines(explainResult(evaluation, name)).filter(line => line.isOutcome);

      expect(outcomes.map(line => line.value)).toContain(
        `${figure.isLowerBound ? 'at least ' : ''}${figure.text} ${figure.unit}`,
      );
    }),
  );
});
