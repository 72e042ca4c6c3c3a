// Types places.json, so that TypeScript does not infer a property for every tile.
import type { PlaceLevel } from '../../src/lib/map/mapData';

declare const levels: PlaceLevel[];
export default levels;
