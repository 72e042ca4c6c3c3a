import { getAirfieldLabel } from './getAirfieldLabel';

test.each([
  ['LSGS', 'Sion Airport', 'LSGS'],
  ['3U2', 'Johnson Creek Airport', '3U2'],
  ['NP-0008', 'Pheriche Heliport', 'Pheriche'],
  ['US-3399', 'Mile Hi Landing Strip', 'Mile Hi'],
  ['KR-0001', 'Heliport', 'Heliport'],
  ['NO-0001', 'Haukeland University Hospital Helipad', 'Haukeland University Ho…'],
])('labels %s, %s as %s', (identifier, name, expectedLabel) => {
  expect(getAirfieldLabel(identifier, name)).toBe(expectedLabel);
});
