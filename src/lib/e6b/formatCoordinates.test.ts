import fc from 'fast-check';
import { formatCoordinates } from './formatCoordinates';
import { parseCoordinates } from './parseCoordinates';

test.each([
  ['pads the degrees', 46.2192, 7.3269, "N46°13.15' E007°19.61'"],
  ['pads the minutes', -3.05, -115.1, "S03°03.00' W115°06.00'"],
  ['keeps the hemisphere below one degree', -0.5, -0.5, "S00°30.00' W000°30.00'"],
  ['carries rounded minutes into the degrees', 46.99999, 179.99999, "N47°00.00' E180°00.00'"],
  ['gives a rounded zero the positive hemisphere', -1e-7, -1e-7, "N00°00.00' E000°00.00'"],
])('%s', (_name, latitudeDeg, longitudeDeg, expected) => {
  expect(formatCoordinates({ latitudeDeg, longitudeDeg })).toBe(expected);
});

test('returns text that parses to within 0.005 minutes', () => {
  const toleranceDeg = 0.00501 / 60;
  const coordinatesArbitrary = fc.record({
    latitudeDeg: fc.integer({ min: -90e6, max: 90e6 }).map(value => value / 1e6),
    longitudeDeg: fc.integer({ min: -180e6, max: 180e6 }).map(value => value / 1e6),
  });

  fc.assert(
    fc.property(coordinatesArbitrary, coordinates => {
      const parsed = parseCoordinates(formatCoordinates(coordinates));

      expect(Math.abs(parsed.latitudeDeg - coordinates.latitudeDeg)).toBeLessThan(toleranceDeg);
      expect(Math.abs(parsed.longitudeDeg - coordinates.longitudeDeg)).toBeLessThan(toleranceDeg);
    }),
  );
});
