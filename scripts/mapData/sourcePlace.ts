import type { PlaceKind } from '../../src/lib/map/mapData';
import type { WorldPoint } from '../../src/lib/map/mercator';

export interface SourcePlace extends WorldPoint {
  kind: PlaceKind;
  name: string;
  /** The lowest zoom at which the place may appear, however empty its surroundings are. */
  minZoom: number;
  /** The fraction of a level's spacing that the place needs. Below 1 for a major place. */
  spacingRatio: number;
}
