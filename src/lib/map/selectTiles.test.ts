import { selectTiles } from './selectTiles';

const frame = { originX: 0, originY: 0, worldSizePt: 1024 };

test('returns only the tile that bounds covers exactly', () => {
  const tiles = selectTiles(frame, { x: 256, y: 512, width: 256, height: 256 }, 2);

  expect(tiles).toEqual([{ key: '1/2', x: 256, y: 512 }]);
});

test('wraps columns around the 180° meridian', () => {
  expect(selectTiles(frame, { x: -10, y: 0, width: 20, height: 20 }, 2)).toEqual([
    { key: '3/0', x: -256, y: 0 },
    { key: '0/0', x: 0, y: 0 },
  ]);
});

test('omits rows beyond the edges of the world', () => {
  const tiles = selectTiles(frame, { x: 0, y: -600, width: 20, height: 3000 }, 1);

  expect(tiles.map(tile => tile.key)).toEqual(['0/0', '0/1']);
});
