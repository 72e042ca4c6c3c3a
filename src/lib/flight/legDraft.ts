import type { Flight } from '../records/flight';
import type { LegDraft } from '../records/leg';

/** The TAS is a starting value for the pilot to replace, not a figure from the flight manual. */
const DEFAULT_LEG_DRAFT: LegDraft = {
  tasKt: 120,
  windFromDeg: 0,
  windKt: 0,
  variationDeg: 0,
  isVariationManual: false,
  cruiseAltitudeFt: 0,
};

type LegFields = Pick<Flight, 'leg' | 'legDraft'>;

/** Returns the E6B's entries, whether or not they make a complete leg. */
export function getLegDraft({ leg, legDraft }: LegFields): LegDraft {
  return leg ?? legDraft ?? DEFAULT_LEG_DRAFT;
}

/** Applies changes. The entries go to leg if both points are then set, and to legDraft otherwise. */
export function getLegChanges(flight: LegFields, changes: Partial<LegDraft>): LegFields {
  const draft = { ...getLegDraft(flight), ...changes };
  const { fromLat, fromLon, toLat, toLon } = draft;
  if (
    fromLat === undefined ||
    fromLon === undefined ||
    toLat === undefined ||
    toLon === undefined
  ) {
    return { leg: null, legDraft: draft };
  }
  // Saved results stay until the next save replaces them, so that retyping a value is not an edit.
  const results = flight.leg?.results ?? null;
  return { leg: { ...draft, fromLat, fromLon, toLat, toLon, results }, legDraft: null };
}
