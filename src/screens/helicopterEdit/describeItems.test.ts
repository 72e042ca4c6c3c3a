import { describeSideMismatch } from './describeItems';

test.each([
  ['Left doors', 0.9, 'left'],
  ['Left doors', 0, 'left'],
  ['Basket RH', -1.3, 'right'],
])('%s at a lateral arm of %d m is not on the %s', (name, armLatM, expectedSide) => {
  expect(describeSideMismatch(name, armLatM)).toContain(`not on the ${expectedSide}`);
});

test.each([
  ['Left doors', -0.9],
  ['Left and right mirrors', 0],
  ['Bright searchlight', -0.4],
])('%s at a lateral arm of %d m has no caution', (name, armLatM) => {
  expect(describeSideMismatch(name, armLatM)).toBeNull();
});
