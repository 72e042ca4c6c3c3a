import type { LandmarkKind } from '../../src/lib/map/mapData';
import type { WorldPoint } from '../../src/lib/map/mercator';

export interface SourceLandmark extends WorldPoint {
  kind: LandmarkKind;
  name: string;
  /** The lowest zoom at which the landmark may appear, however empty its surroundings are. */
  minZoom: number;
  /** The fraction of a level's spacing that the landmark needs. Below 1 for a major landmark. */
  spacingRatio: number;
}
