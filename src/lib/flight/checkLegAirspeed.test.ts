import { buildFlight, buildLeg } from '../../../dev/samples/buildRecords';
import { checkLegAirspeed } from './checkLegAirspeed';

test('accepts a TAS equal to VNE in ISA at sea level', () => {
  expect(checkLegAirspeed(buildFlight({ leg: buildLeg({ tasKt: 155 }) }))).toEqual([]);
});

test('cautions above 80 kt with a hook load', () => {
  const flight = buildFlight({ hookLoadKg: 500, leg: buildLeg({ tasKt: 81 }) });

  expect(checkLegAirspeed(flight)).toMatchObject([
    { severity: 'caution', message: expect.stringContaining('80 kt TAS at 0 ft') },
  ]);
});

test('converts VNE to TAS at the cruise altitude', () => {
  // VNE is 125 kt at 10,000 ft, where the ISA density ratio is 0.7385.
  const flight = buildFlight({ oatC: -5, leg: buildLeg({ tasKt: 150, cruiseAltitudeFt: 10000 }) });

  expect(checkLegAirspeed(flight)[0].message).toContain('145 kt TAS at 10,000 ft');
});
