import { selectSpacedLandmarks } from './selectSpacedLandmarks';

const createLandmark = (worldX, spacingRatio = 1) => ({ worldX, worldY: 0.5, spacingRatio });
const selectBesideObstacle = candidates =>
  selectSpacedLandmarks({ candidates, obstacles: [createLandmark(0.1)], spacing: 0.1 });

test('selects the first of two close candidates', () => {
  expect(selectBesideObstacle([createLandmark(0.52), createLandmark(0.48)])).toEqual([
    createLandmark(0.52),
  ]);
});

test('selects a major landmark closer to an obstacle', () => {
  expect(selectBesideObstacle([createLandmark(0.16, 0.5)])).toHaveLength(1);
});

test('rejects a suburb of a rejected city', () => {
  expect(selectBesideObstacle([createLandmark(0.195), createLandmark(0.205)])).toEqual([]);
});
