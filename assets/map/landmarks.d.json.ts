// Types landmarks.json, so that TypeScript does not infer a property for every tile.
import type { LandmarkLevel } from '../../src/lib/map/mapData';

declare const levels: LandmarkLevel[];
export default levels;
