// Types geometry.json, so that TypeScript does not infer a property for every tile.
import type { GeometryLevel } from '../../src/lib/map/mapData';

declare const levels: GeometryLevel[];
export default levels;
