import { selectSpacedPlaces } from './selectSpacedPlaces';

const createPlace = (worldX, spacingRatio = 1) => ({ worldX, worldY: 0.5, spacingRatio });
const selectBesideObstacle = candidates =>
  selectSpacedPlaces({ candidates, obstacles: [createPlace(0.1)], spacing: 0.1 });

test('selects the first of two close candidates', () => {
  expect(selectBesideObstacle([createPlace(0.52), createPlace(0.48)])).toEqual([createPlace(0.52)]);
});

test('selects a major place closer to an obstacle', () => {
  expect(selectBesideObstacle([createPlace(0.16, 0.5)])).toHaveLength(1);
});

test('rejects a suburb of a rejected city', () => {
  expect(selectBesideObstacle([createPlace(0.195), createPlace(0.205)])).toEqual([]);
});
