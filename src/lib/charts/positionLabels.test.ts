import { createBox, doBoxesOverlap } from './geometry';
import { estimateTextSize, positionLabels } from './positionLabels';

const constraints = {
  fontSize: 12,
  bounds: { left: 0, top: 0, right: 300, bottom: 200 },
  polylines: [],
};
const anchor = { x: 150, y: 100 };

test('prefers the right of the anchor', () => {
  const [label] = positionLabels([{ text: 'Take-off', anchor }], constraints);

  expect(label.center.x).toBeGreaterThan(anchor.x);
});

test('moves to the left when a line crosses the right', () => {
  const polylines = [
    [
      { x: 170, y: 0 },
      { x: 190, y: 200 },
    ],
  ];

  const [label] = positionLabels([{ text: 'Take-off', anchor }], { ...constraints, polylines });

  expect(label.center.x).toBeLessThan(anchor.x);
});

test('stays inside the bounds', () => {
  const [label] = positionLabels([{ text: 'Take-off', anchor: { x: 290, y: 100 } }], constraints);

  expect(label.center.x).toBeLessThan(290);
});

test('separates labels that share an anchor', () => {
  const labels = positionLabels(
    [
      { text: 'Take-off', anchor },
      { text: 'Landing', anchor },
    ],
    constraints,
  );

  const [firstBox, secondBox] = labels.map(({ center, text }) =>
    createBox(center, estimateTextSize(text, 12)),
  );
  expect(doBoxesOverlap(firstBox, secondBox)).toBe(false);
});
