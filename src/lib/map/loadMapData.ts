import type { MapData } from './mapData';

/** Evaluates the bundled map data on the first call, which keeps it out of the app's launch. */
export async function loadMapData(): Promise<MapData> {
  const [geometry, places] = await Promise.all([
    import('../../../assets/map/geometry.json'),
    import('../../../assets/map/places.json'),
  ]);
  return { geometryLevels: geometry.default, placeLevels: places.default };
}
