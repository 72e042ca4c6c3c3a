import type { WorldPoint } from '../../src/lib/map/mercator';
import { PointGrid } from './PointGrid';
import type { SourceLandmark } from './sourceLandmark';

/** A rejected landmark still blocks this fraction of the spacing, so no suburb shows before its city. */
const REJECTED_SPACING_RATIO = 0.3;

interface SpacingInput {
  /** Most important first. */
  candidates: SourceLandmark[];
  obstacles: WorldPoint[];
  /** As a fraction of the world's width. */
  spacing: number;
}

/** Returns each candidate that keeps its spacing from all obstacles and all earlier selections. */
export function selectSpacedLandmarks({
  candidates,
  obstacles,
  spacing,
}: SpacingInput): SourceLandmark[] {
  const shown = new PointGrid(spacing);
  const rejected = new PointGrid(spacing * REJECTED_SPACING_RATIO);
  obstacles.forEach(obstacle => shown.addPoint(obstacle));

  const selected: SourceLandmark[] = [];
  for (const candidate of candidates) {
    const radius = spacing * candidate.spacingRatio;
    if (
      shown.hasPointWithin(candidate, radius) ||
      rejected.hasPointWithin(candidate, radius * REJECTED_SPACING_RATIO)
    ) {
      rejected.addPoint(candidate);
    } else {
      shown.addPoint(candidate);
      selected.push(candidate);
    }
  }
  return selected;
}
