import { buildBaseMap } from './buildBaseMap';

// One island, cut by the edge between two tiles.
const level = {
  minZoom: 0,
  tileZoom: 1,
  extent: 100,
  land: { '0/0': 'm101 60l-20-10 20-10|0 20', '1/0': 'm-1 40l20 10-20 10|0-20' },
  lakes: {},
  borders: {},
};

const baseMap = buildBaseMap(
  level,
  { originX: -50, originY: -10, worldSizePt: 400 },
  { x: 0, y: 0, width: 300, height: 150 },
);

test('joins the land of all tiles into one path', () => {
  expect(baseMap.landPath).toBe('M0 0m101 60l-20-10 20-10l0 20M100 0m-1 40l20 10-20 10l0-20');
});

test('leaves tile edges out of the coastline', () => {
  expect(baseMap.coastlinePath).toBe('M0 0m101 60l-20-10 20-10m0 20M100 0m-1 40l20 10-20 10m0-20');
});

test('transforms tile units to view coordinates', () => {
  expect(baseMap).toMatchObject({
    transform: 'translate(-50.00 -10.00) scale(2)',
    unitsPerPt: 0.5,
  });
});
