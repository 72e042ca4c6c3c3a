import { parseCoordinates } from './parseCoordinates';

const matchCoordinates = (latitudeDeg, longitudeDeg) => ({
  latitudeDeg: expect.closeTo(latitudeDeg, 3),
  longitudeDeg: expect.closeTo(longitudeDeg, 3),
});

test.each([
  '46.2192, 7.3269',
  '46.2192,7.3269',
  '46.2192 7.3269',
  '46.2192/7.3269',
  '+46.2192 +7.3269',
  ' (46.2192, 7.3269). ',
  '46.2192\t7.3269\r\n',
  '\u202A46.2192,\u00A07.3269\u202C',
  '46,2192 7,3269',
  '46,2192, 7,3269',
  '46,2192; 7,3269',
  '46,2192,7,3269',
  '46.2192° N, 7.3269° E',
  '46,2192° N,7,3269° E',
  '46.2192 north 7.3269 east',
  'Lat: 46.2192, Long: 7.3269',
  'lon=7.3269 lat=46.2192',
  "N46°13.15' E007°19.61'",
  "N46°13.15' - E007°19.61'",
  'n46°13,15’ e007°19,61’',
  'N 46 13.15 E 7 19.61',
  'N 46 13,15,E 7 19,61',
  '46 13.15 7 19.61',
  '46 13.15,7 19.61',
  "46°13'.15N 007°19'.61E",
  "E007°19.61' N46°13.15'",
  'N4613.15E00719.61',
  '4613.15,N,00719.61,E',
  `46°13'09"N 7°19'37"E`,
  `46°13'09"N - 7°19'37"E`,
  `46° 13' 09", 7° 19' 37"`,
  '46°13’09”N 7°19’37”E',
  '46° 13′ 09″ N, 7° 19′ 37″ E',
  "46º13'09''N 7º19'37''E",
  `46 deg 13' 9.00" N, 7 deg 19' 37.00" E`,
  '46:13:09N 7:19:37E',
  '46-13-09.000N / 007-19-37.000E',
  '46 13 09 7 19 37',
  '461309N 0071937E',
  '461309n0071937e',
  '461309.00N/0071937.00E',
  'N461309 E0071937',
])('parses %j as Sion', text => {
  expect(parseCoordinates(text)).toEqual(matchCoordinates(46.2192, 7.3269));
});

test.each([
  ['-33.5, -70.75', -33.5, -70.75],
  ['−33.5 –70.75', -33.5, -70.75],
  ['-33 30 -70 45', -33.5, -70.75],
  ['3330S07045W', -33.5, -70.75],
  ["51°30'N 0°30'W", 51.5, -0.5],
  ["-0°30' -0°30'", -0.5, -0.5],
  ["46°N 7°30'E", 46, 7.5],
  ['46N007E', 46, 7],
  ['46, 7', 46, 7],
  ['46 -7', 46, -7],
  ['46,5 7,3', 46.5, 7.3],
  ['90S 180W', -90, -180],
])('parses %j as %d, %d', (text, latitudeDeg, longitudeDeg) => {
  expect(parseCoordinates(text)).toEqual({ latitudeDeg, longitudeDeg });
});

test.each([
  ['one decimal number or two integers', '46,7'],
  ['one angle with minutes or two angles', '46 13.15'],
  ['either comma as the separator', '46,21,7'],
  ['seconds or decimal minutes', '46.13.09N 7.19.37E'],
  ['a sign with a hemisphere letter', '44.9N -115.4E'],
  ['a dash as separator or sign', '46.2 - 7.3'],
  ['O for Ost or Ouest', '46.2N 7.3O'],
  ['one hemisphere letter', '46.2N 7.3'],
  ['a compact longitude with a digit missing', '461309N 071937E'],
  ['compact angles of different lengths', 'N461309 E00719'],
  ['compact digits without hemisphere letters', '461309 0071937'],
  ['a third number', '46.2192, 7.3269, 482'],
])('returns null for ambiguous text: %s', (_reason, text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test.each([
  '90.01, 7',
  '46, 180.01',
  '-115.48, 44.91',
  "N90°00.01' E007°00.00'",
  "N46°60.00' E007°19.61'",
  '461360N 0071937E',
])('returns null for %j, which is out of range', text => {
  expect(parseCoordinates(text)).toBeNull();
});

test.each([
  '',
  'LSGS',
  '46.2192',
  '46.2N 7.3S',
  '1e1, 7',
  '46.2l92, 7.3269',
  "46.5°13'N 7°19'E",
  '32T 371000 5119800',
  '46.2, 7.3 46.4, 7.5',
])('returns null for %j, which is not one position', text => {
  expect(parseCoordinates(text)).toBeNull();
});
