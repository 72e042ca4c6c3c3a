import type { MapData } from './mapData';

/** Evaluates the bundled map data on the first call, which keeps it out of the app's launch. */
export async function loadMapData(): Promise<MapData> {
  const [geometry, landmarks] = await Promise.all([
    import('../../../assets/map/geometry.json'),
    import('../../../assets/map/landmarks.json'),
  ]);
  return { geometryLevels: geometry.default, landmarkLevels: landmarks.default };
}
