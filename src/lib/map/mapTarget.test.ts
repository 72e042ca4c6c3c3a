import { getOpeningTarget, getTargetView } from './mapTarget';
import { projectToScreen } from './projection';
import { createSquare, isInsideView } from './screenGeometry';

const size = { width: 390, height: 460 };
const bergen = { latitudeDeg: 60.2934, longitudeDeg: 5.2181 };
const sogndal = { latitudeDeg: 61.1561, longitudeDeg: 7.1378 };
const bergenTarget = { kind: 'viewport', viewport: { ...bergen, zoom: 8 }, size };

test('opens on the whole world without points or a last viewport', () => {
  const target = getOpeningTarget({ from: null, to: null }, null);

  expect(getTargetView(target, { width: 512, height: 400 }).viewport.zoom).toBe(1);
});

test('centres a single point', () => {
  const view = getTargetView({ kind: 'points', from: null, to: sogndal }, size);

  expect(projectToScreen(view, sogndal)).toEqual({
    x: expect.closeTo(195),
    y: expect.closeTo(230),
  });
});

test.each([460, 120])('fits a leg into a view of height %d', height => {
  const view = getTargetView({ kind: 'points', from: bergen, to: sogndal }, { width: 320, height });

  const markers = [bergen, sogndal].map(point => createSquare(projectToScreen(view, point), 22));
  expect(markers.filter(marker => !isInsideView(marker, view.size))).toEqual([]);
});

test('a change of height alone does not move the map on screen', () => {
  const view = getTargetView(bergenTarget, { width: 390, height: 300 });

  expect(projectToScreen(view, bergen)).toEqual({ x: expect.closeTo(195), y: expect.closeTo(230) });
});

test('a rotation keeps the centre', () => {
  const view = getTargetView(bergenTarget, { width: 500, height: 300 });

  expect(projectToScreen(view, bergen)).toEqual({ x: expect.closeTo(250), y: expect.closeTo(150) });
});
