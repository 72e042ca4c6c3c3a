import fc from 'fast-check';
import geometryLevels from '../../../assets/map/geometry.json';
import landmarkLevels from '../../../assets/map/landmarks.json';
import { buildMapScene } from './buildMapScene';
import { projectToScreen } from './projection';
import { hasOverlap } from './screenGeometry';
import { clampViewport } from './viewport';

const size = { width: 390, height: 460 };
const mapData = { geometryLevels, landmarkLevels };

function buildSceneAt(latitudeDeg, longitudeDeg, zoom, options = {}) {
  const viewport = clampViewport({ size, viewport: { latitudeDeg, longitudeDeg, zoom } });
  return buildMapScene({ mapData, view: { size, viewport }, ...options });
}

/** Returns the line segments of a base map path in view coordinates. */
function parseSegments(path, transform) {
  const [originX, originY, scale] = transform.match(/-?[\d.]+/g).map(Number);
  const segments = [];
  let end = { x: originX, y: originY };
  for (const [, command, x, y] of path.matchAll(/([Mml]?) ?(-?\d+) ?(-?\d+)/g)) {
    const start = command === 'M' ? { x: originX, y: originY } : end;
    end = { x: start.x + x * scale, y: start.y + y * scale };
    if (command.toLowerCase() !== 'm') {
      segments.push({ start, end });
    }
  }
  return segments;
}

function getSegmentBounds({ start, end }) {
  return {
    x: Math.min(start.x, end.x),
    y: Math.min(start.y, end.y),
    width: Math.abs(end.x - start.x),
    height: Math.abs(end.y - start.y),
  };
}

/** Applies SVG's nonzero fill rule. */
function isFilled(path, transform, { x, y }) {
  const windingNumber = parseSegments(path, transform)
    .filter(({ start, end }) => start.y > y !== end.y > y)
    .filter(
      ({ start, end }) => start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y) > x,
    )
    .reduce((sum, { start, end }) => sum + Math.sign(end.y - start.y), 0);
  return windingNumber !== 0;
}

function getSurface(latitudeDeg, longitudeDeg, zoom) {
  const { view, baseMap } = buildSceneAt(latitudeDeg, longitudeDeg, zoom);
  const point = projectToScreen(view, { latitudeDeg, longitudeDeg });
  const isLand =
    isFilled(baseMap.landPath, baseMap.transform, point) &&
    !isFilled(baseMap.lakePath, baseMap.transform, point);
  return isLand ? 'land' : 'water';
}

describe.each([1, 3, 4, 5, 6, 9])('at zoom %d', zoom => {
  test.each([
    ['central Idaho', 'land', 45, -115],
    ['Lapland', 'land', 67.5, 24],
    ['Chukotka east of the 180° meridian', 'land', 67.5, -179],
    ['Viti Levu', 'land', -17.8, 178],
    ['East Antarctica', 'land', -82, 80],
    ['the Norwegian Sea', 'water', 67.5, 1],
    ['the Atlantic at the latitude of Fiji', 'water', -16.5, -20],
    ['the Caspian Sea', 'water', 42, 50.5],
    ['Lake Superior', 'water', 47.7, -86.8],
  ])('draws %s as %s', (_name, expectedSurface, latitudeDeg, longitudeDeg) => {
    expect(getSurface(latitudeDeg, longitudeDeg, zoom)).toBe(expectedSurface);
  });
});

test.each([
  ['a tile corner in the Sahara', 21.943, 0],
  ['the 180° meridian in Chukotka', 67.5, 180],
])('draws no coastline at %s', (_name, latitudeDeg, longitudeDeg) => {
  const { baseMap, bounds } = buildSceneAt(latitudeDeg, longitudeDeg, 10);

  const segments = parseSegments(baseMap.coastlinePath, baseMap.transform);
  expect(segments.filter(segment => hasOverlap(getSegmentBounds(segment), bounds))).toEqual([]);
});

test.each([
  ['Førde', 'town', 61.45, 5.85, 8],
  ['Zermatt', 'town', 46.02, 7.75, 9],
  ['KORD', 'airport', 41.98, -87.9, 6],
  ['VNLK', 'airstrip', 27.69, 86.73, 9],
  ['3U2', 'airstrip', 44.91, -115.49, 10],
  ['Pheriche', 'heliport', 27.89, 86.82, 11],
])('shows %s as a landmark of kind %s', (name, kind, latitudeDeg, longitudeDeg, zoom) => {
  const { towns, airfields } = buildSceneAt(latitudeDeg, longitudeDeg, zoom);

  expect([...towns, ...airfields]).toContainEqual(expect.objectContaining({ name, kind }));
});

test('leaves out landmarks in the overscan, whose labels the view would cut', () => {
  const { towns } = buildSceneAt(47, 8, 8, { overscanPt: 100 });

  expect(towns.some(town => town.x < 0)).toBe(false);
});

test('overlaps no label with another or with a reserved rectangle', () => {
  const reservedRectangles = [{ x: 12, y: 12, width: 164, height: 44 }];
  const europeArbitraries = [
    fc.integer({ min: 45, max: 53 }),
    fc.integer({ min: 3, max: 25 }),
    fc.integer({ min: 1, max: 9 }),
  ];

  fc.assert(
    fc.property(...europeArbitraries, (latitudeDeg, longitudeDeg, zoom) => {
      const { towns, airfields } = buildSceneAt(latitudeDeg, longitudeDeg, zoom, {
        reservedRectangles,
      });

      const labels = [...towns, ...airfields].map(landmark => landmark.labelBounds);
      const overlapping = labels.filter(label =>
        [...labels, ...reservedRectangles].some(
          other => other !== label && hasOverlap(label, other),
        ),
      );
      expect(labels).not.toEqual([]);
      expect(overlapping).toEqual([]);
    }),
  );
});

test("draws at most about 10,000 points in a tablet's view of the Patagonian fjords", () => {
  const view = {
    size: { width: 820, height: 800 },
    viewport: { latitudeDeg: -53, longitudeDeg: -72, zoom: 7 },
  };

  const { baseMap } = buildMapScene({ mapData, view, overscanPt: 64 });

  const pathData = baseMap.landPath + baseMap.coastlinePath + baseMap.lakePath + baseMap.borderPath;
  expect(pathData.match(/\d+/g).length / 2).toBeLessThan(10000);
});
