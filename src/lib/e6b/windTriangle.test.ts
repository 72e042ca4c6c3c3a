import fc from 'fast-check';
import { solveWindTriangle } from './windTriangle';

test('returns an air vector that adds to the wind vector to give the ground vector', () => {
  const getEastKt = (bearingDeg, speedKt) => speedKt * Math.sin((bearingDeg * Math.PI) / 180);
  const getNorthKt = (bearingDeg, speedKt) => speedKt * Math.cos((bearingDeg * Math.PI) / 180);
  const inputArbitrary = fc
    .record({
      trueTrackDeg: fc.nat(359),
      tasKt: fc.integer({ min: 20, max: 160 }),
      windFromDeg: fc.nat(359),
      windKt: fc.nat(159),
    })
    .filter(input => input.windKt < input.tasKt);

  fc.assert(
    fc.property(inputArbitrary, fc.constantFrom(getEastKt, getNorthKt), (input, getComponentKt) => {
      const { trueHeadingDeg, groundSpeedKt } = solveWindTriangle(input);
      const airKt = getComponentKt(trueHeadingDeg, input.tasKt);
      const windKt = getComponentKt(input.windFromDeg + 180, input.windKt);

      expect(airKt + windKt).toBeCloseTo(getComponentKt(input.trueTrackDeg, groundSpeedKt), 6);
    }),
  );
});
