import fc from 'fast-check';
import { evaluateCase, MANUAL_LOADING, SWING_HOOK } from '../../../dev/testing/evaluateCase';
import { describeResults } from './describeResults';
import { isBlockingCheck } from './limitNotices';
import { summarizeInvalidEntries, summarizeLimits } from './limitSummary';

const summarizeCase = options => summarizeLimits(evaluateCase(options));

const caseArbitrary = fc.record({
  helicopter: fc
    .record({
      basicEmptyWeightKg: fc.integer({ min: 1200, max: 1700 }),
      hasIncreasedGrossWeight: fc.boolean(),
      hoverReserveKg: fc.constantFrom(0, 60),
    })
    .map(helicopter => ({ ...SWING_HOOK, ...helicopter })),
  loadsKg: fc.record({ pilot: fc.constant(85), frontLeft: fc.nat(120), rearFloor: fc.nat(310) }),
  hookLoadKg: fc.oneof(fc.constant(0), fc.nat(900)),
  fuelTakeoffKg: fc.nat(427),
  fuelBurnKg: fc.nat(150),
  pressureAltitudeFt: fc.integer({ min: -10, max: 200 }).map(stepIndex => stepIndex * 100),
  oatC: fc.integer({ min: -40, max: 50 }),
  timeToHoverMin: fc.nat(60),
  hasConfirmedConditions: fc.boolean(),
});

test('a flight inside every limit has a green headline and no notice', () => {
  expect(summarizeCase(MANUAL_LOADING)).toEqual({
    headline: { status: 'within', message: 'Weight and CG in limits', detail: '98 kg under max' },
    notices: [],
  });
});

test('the first violation is the headline, with a count of the other notices', () => {
  const { headline } = summarizeCase({ loadsKg: { pilot: 85, rightHold: 105, leftHold: 130 } });

  expect(headline).toEqual({
    status: 'exceeded',
    message: 'Right hold is 5 kg over its limit',
    detail: '+1 more',
  });
});

test('a red OGE margin is a notice with its altitude and OAT', () => {
  expect(summarizeCase({ ...MANUAL_LOADING, pressureAltitudeFt: 10000, oatC: 20 }).notices).toEqual(
    [{ kind: 'margin', status: 'exceeded', message: 'OGE hover: 47 kg over at 10,000 ft, +20 °C' }],
  );
});

test('an excess gross weight is not repeated as a hover margin', () => {
  const { notices } = summarizeCase({
    ...MANUAL_LOADING,
    helicopter: { basicEmptyWeightKg: 1300 },
  });

  expect(notices.map(notice => notice.message)).toEqual(['Take-off weight is 2 kg over max']);
});

describe('with a hook load', () => {
  // 2,485 kg, against an OGE chart weight of 2,558 kg.
  const liftingCase = {
    helicopter: SWING_HOOK,
    hookLoadKg: 900,
    pressureAltitudeFt: 5000,
    oatC: 20,
  };

  test('the spare weight is limited by the OGE weight', () => {
    expect(summarizeCase(liftingCase).headline.detail).toBe('73 kg under max');
  });

  test('the headline is not green until the conditions are confirmed', () => {
    expect(summarizeCase({ ...liftingCase, hasConfirmedConditions: false }).headline.status).toBe(
      'unknown',
    );
  });

  test('the headline is red out of chart', () => {
    expect(summarizeCase({ ...liftingCase, oatC: 45 }).headline.status).toBe('exceeded');
  });
});

test('notices are ordered red, amber, grey', () => {
  const { notices } = summarizeCase({
    hasConfirmedConditions: false,
    isHeatingOn: true,
    fuelBurnKg: 290,
  });

  expect(notices.map(notice => notice.status)).toEqual(['exceeded', 'caution', 'unknown']);
});

test('an invalid entry replaces the verdict', () => {
  const summary = summarizeInvalidEntries({
    pilot: { label: 'Pilot', text: '13l0', message: 'This is not a number' },
  });

  expect(summary.headline).toEqual({ status: 'exceeded', message: 'An entry needs attention' });
});

test.each([
  ['red', ['exceeded']],
  ['red or amber', ['exceeded', 'caution']],
])('a %s performance result always has such a notice', (_name, statuses) => {
  const hasStatus = entries => entries.some(({ status }) => statuses.includes(status));
  fc.assert(
    fc.property(caseArbitrary, options => {
      const evaluation = evaluateCase(options);
      fc.pre(hasStatus(Object.values(describeResults(evaluation))));

      expect(hasStatus(summarizeLimits(evaluation).notices)).toBe(true);
    }),
    { numRuns: 2000 },
  );
});

test('a notice blocks the check exactly when the check fails', () => {
  fc.assert(
    fc.property(caseArbitrary, options => {
      const evaluation = evaluateCase(options);

      expect(summarizeLimits(evaluation).notices.some(isBlockingCheck)).toBe(
        !evaluation.passesCheck,
      );
    }),
    { numRuns: 1000 },
  );
});
